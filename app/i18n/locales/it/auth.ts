import type * as en from '../en';

export const auth: typeof en.auth = {
  defaultDisplayName: 'Pellegrino',
  sessionEnded:
    'La sessione è terminata. Accedi di nuovo per continuare: su questo telefono non è andato perso nulla.',
  signIn: {
    action: 'Accedi',
    title: 'Buon cammino',
    intro: 'Accedi per registrare il cammino, tenere un diario e portare con te la famiglia.',
    link: 'Torna all’accesso',
  },
  offline: 'Nessun segnale. Per accedere serve una connessione.',
  signUp: {
    title: 'Unisciti a Vieira',
    intro: 'I tuoi cammini sono privati. Nessuno vede dove sei, se non lo decidi tu.',
    action: 'Crea account',
    link: 'Crea un account',
  },
  reset: {
    title: 'Nuova password',
    intro: 'Ti invieremo un link per scegliere una nuova password.',
    action: 'Invia il link',
    link: 'Password dimenticata?',
    sent: 'Se {{email}} ha un account, il link è in arrivo.',
  },
  fields: {
    email: 'Email',
    password: 'Password',
    showPassword: 'Mostra password',
    hidePassword: 'Nascondi password',
    displayName: 'Il tuo nome',
    displayNameHint: 'Lo vedono chi ti segue e gli altri pellegrini. Basta il nome.',
  },
  refusal: {
    wrongCredentials: 'Email e password non corrispondono.',
    emailInUse: 'Questa email ha già un account. Accedi.',
    tooManyAttempts: 'Troppi tentativi. Attendi qualche minuto e riprova.',
    accountDisabled: 'Questo account è stato sospeso.',
  },
};
