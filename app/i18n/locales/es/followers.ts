import type * as en from '../en';

export const followers: typeof en.followers = {
  notifications: {
    channel: 'Mensajes',
    title: 'Las notificaciones están desactivadas',
    message: 'Los mensajes siguen llegando, pero el móvil no te avisará.',
    enable: 'Activar notificaciones',
  },
  title: 'Seguidores',
  offline: 'No tienes conexión. La necesitas para crear un enlace.',
  empty: {
    title: 'Lleva a los tuyos contigo',
    message: 'Da a cada persona un enlace privado a tu camino. No necesitan app ni cuenta.',
  },
  summary: {
    followers_one: '{{count}} persona puede seguirte',
    followers_other: '{{count}} personas pueden seguirte',
    open: 'Cada enlace es privado y puedes revocarlo.',
    finished:
      'Tu camino ha terminado. Los enlaces aún lo muestran, pero no admiten mensajes nuevos.',
  },
  invite: {
    opened: 'Abierto {{age}}',
    notOpened: 'Aún sin abrir',
    messages_one: '{{count}} mensaje',
    messages_other: '{{count}} mensajes',
    revoked: 'Revocado',
    revocationPending: 'Revocación pendiente',
    revocationFailed: 'No se pudo revocar',
    stillWorks: 'Este enlace aún funciona',
    remove: 'Quitar de la lista',
  },
  create: {
    action: 'Invitar a alguien',
    subtitle: 'Un enlace para cada persona',
    label: '¿Para quién es?',
    placeholder: 'Por ejemplo, Mamá',
    hint: 'Solo tú ves este nombre.',
    submit: 'Crear enlace',
  },
  refusal: {
    walkNotFound: 'Este camino aún no se ha subido. Inténtalo de nuevo en un momento.',
    inviteRevoked: 'Esta invitación se ha revocado. Crea una nueva.',
    tooManyInvites: 'Este camino ya tiene el máximo de enlaces. Revoca uno primero.',
  },
  link: {
    title: 'Enlace para {{label}}',
    subtitle: 'Quien lo tenga puede seguir este camino.',
    shownOnce: 'Envíalo ahora: solo se muestra una vez. Si se pierde, puedes sustituirlo.',
    share: 'Compartir enlace',
    copy: 'Copiar enlace',
    shareText: 'Sigue mi camino con este enlace privado: {{url}}',
  },
  replace: {
    action: 'Sustituir enlace',
    subtitle: 'Obtén un enlace nuevo para reenviarlo',
    title: '¿Sustituir el enlace de {{label}}?',
    message:
      'El enlace anterior dejará de funcionar, así que envía el nuevo. Conservas sus mensajes.',
  },
  revoke: {
    action: 'Revocar enlace',
    subtitle: 'Esta persona dejará de seguirte',
    title: '¿Revocar el enlace de {{label}}?',
    message: 'Ya no verá tu camino ni tus fotos, ni podrá escribirte. Conservas sus mensajes.',
    offline:
      'No tienes conexión. El enlace seguirá funcionando hasta que vuelvas a tener cobertura.',
  },
  visibility: {
    shared: 'Tus seguidores ven',
    position: 'Tu nombre y dónde estás en la ruta, redondeado a 500 m',
    stages: 'La distancia que caminas y dónde duermes',
    photos: 'Las fotos y los lugares que añades a este camino',
    private: 'Nunca ven',
    track: 'Tu posición exacta ni tu track GPS',
    journal: 'Tu diario, tus sellos ni las notas de tus lugares',
    others: 'A otros seguidores ni sus mensajes',
  },
  messages: {
    new: 'Nuevo',
    emptyTitle: 'Aún no hay mensajes',
    emptyMessage: 'Aquí se guardan las palabras de quienes siguen este camino.',
    invite: 'Invitar seguidores',
    awaitingSignal: 'El mensaje nuevo aparecerá en cuanto tengas cobertura.',
    delete: 'Eliminar el mensaje de {{name}}',
    deleteTitle: '¿Eliminar este mensaje?',
    deleteMessage: 'El mensaje de {{name}} se eliminará de tu diario para siempre.',
    finishedTitle: 'Sin mensajes',
    finishedMessage: 'Este camino no tiene mensajes de seguidores.',
  },
};
