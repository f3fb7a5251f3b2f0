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
    code: 'Codice di sei cifre',
  },
  refusal: {
    wrongCredentials: 'Email e password non corrispondono.',
    emailInUse: 'Questa email ha già un account. Accedi.',
    tooManyAttempts: 'Troppi tentativi. Attendi qualche minuto e riprova.',
    accountDisabled: 'Questo account è stato sospeso.',
    wrongCode: 'Il codice non è corretto. Controlla l’ultima email.',
    codeExpired: 'Questo codice non vale più. Chiedine uno nuovo.',
    rateLimited: 'Troppi codici per ora. Riprova più tardi o usa la password.',
    recentSignInRequired: 'Conferma ancora una volta che sei tu.',
  },
  code: {
    title: 'Accedi via email',
    intro: 'Nessuna password. Ti invieremo un codice di sei cifre.',
    link: 'Inviami un codice',
    send: 'Invia codice',
    sent: 'Abbiamo inviato un codice a {{email}}. Vale {{minutes}} minuti.',
    resend: 'Invia un nuovo codice',
    resent: 'Un nuovo codice è in arrivo.',
    confirmed: 'La tua email è confermata. Come ti chiami?',
    revokedTitle: 'Abbiamo protetto il tuo account',
    revokedMessage:
      'Questa email non era mai stata confermata, quindi chiunque poteva averla registrata. La password e i link per seguirti precedenti non funzionano più, gli altri telefoni sono disconnessi e gli altri pellegrini non ti vedono. Il tuo diario è intatto.',
    continue: 'Continua',
    passwordTitle: 'Hai creato l’account con una password?',
    passwordWarning:
      'Il primo codice annulla quella password e i link per seguirti, e scollega gli altri telefoni. Se reimposti la password, i link restano validi.',
    resetInstead: 'Reimposta la password',
  },
  legal: {
    consent:
      'Creando un account accetti i termini, con le regole della comunità, e confermi di aver letto l’informativa sulla privacy.',
    terms: 'Termini',
    privacy: 'Privacy',
  },
};
