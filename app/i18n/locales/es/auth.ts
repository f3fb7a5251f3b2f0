import type * as en from '../en';

export const auth: typeof en.auth = {
  defaultDisplayName: 'Peregrino',
  sessionEnded:
    'Se ha cerrado tu sesión. Vuelve a entrar para continuar; no se ha perdido nada en este teléfono.',
  signIn: {
    action: 'Iniciar sesión',
    title: 'Buen Camino',
    intro: 'Entra para registrar tu camino, llevar un diario y que tu familia te acompañe.',
    link: 'Volver al inicio de sesión',
  },
  offline: 'Sin cobertura. Para entrar hace falta conexión.',
  signUp: {
    title: 'Únete a Vieira',
    intro: 'Tus caminos son privados. Nadie ve dónde estás si tú no quieres.',
    action: 'Crear cuenta',
    link: 'Crear una cuenta',
  },
  reset: {
    title: 'Nueva contraseña',
    intro: 'Te enviaremos un enlace para elegir una contraseña nueva.',
    action: 'Enviar enlace',
    link: '¿Has olvidado la contraseña?',
    sent: 'Si {{email}} tiene una cuenta, el enlace está en camino.',
  },
  fields: {
    email: 'Correo electrónico',
    password: 'Contraseña',
    showPassword: 'Mostrar contraseña',
    hidePassword: 'Ocultar contraseña',
    displayName: 'Tu nombre',
    displayNameHint: 'Lo verán tus seguidores y otros peregrinos. Basta con el nombre.',
    code: 'Código de seis cifras',
  },
  refusal: {
    wrongCredentials: 'El correo y la contraseña no coinciden.',
    emailInUse: 'Este correo ya tiene una cuenta. Inicia sesión.',
    tooManyAttempts: 'Demasiados intentos. Espera unos minutos y vuelve a probar.',
    accountDisabled: 'Esta cuenta está suspendida.',
    wrongCode: 'El código no es correcto. Revisa el último correo.',
    codeExpired: 'Ese código ya no sirve. Pide otro.',
    rateLimited: 'Demasiados códigos por ahora. Inténtalo más tarde o usa tu contraseña.',
    recentSignInRequired: 'Confirma otra vez que eres tú.',
  },
  code: {
    title: 'Entra por correo',
    intro: 'Sin contraseña. Te enviaremos un código de seis cifras.',
    link: 'Envíame un código',
    send: 'Enviar código',
    sent: 'Hemos enviado un código a {{email}}. Sirve durante {{minutes}} minutos.',
    resend: 'Enviar otro código',
    resent: 'Te hemos enviado otro código.',
    confirmed: 'Tu correo está confirmado. ¿Cómo te llamas?',
    revokedTitle: 'Hemos protegido tu cuenta',
    revokedMessage:
      'Este correo nunca se había confirmado, así que cualquiera pudo registrarlo. La contraseña y los enlaces de seguimiento anteriores ya no sirven, se ha cerrado la sesión en otros móviles y los demás peregrinos no te ven. Tu diario sigue igual.',
    continue: 'Continuar',
    passwordTitle: '¿Te registraste con contraseña?',
    passwordWarning:
      'Tu primer código anula esa contraseña y tus enlaces de seguimiento, y cierra la sesión en tus otros teléfonos. Si restableces la contraseña, conservas los enlaces.',
    resetInstead: 'Restablecer mi contraseña',
  },
  legal: {
    consent:
      'Al crear una cuenta aceptas las condiciones, con las normas de la comunidad, y confirmas haber leído la política de privacidad.',
    terms: 'Condiciones',
    privacy: 'Privacidad',
  },
};
