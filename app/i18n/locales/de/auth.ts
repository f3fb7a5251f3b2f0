import type * as en from '../en';

export const auth: typeof en.auth = {
  defaultDisplayName: 'Pilger',
  sessionEnded:
    'Du wurdest abgemeldet. Melde dich erneut an; auf diesem Handy ist nichts verloren gegangen.',
  signIn: {
    action: 'Anmelden',
    title: 'Willkommen',
    intro:
      'Melde dich an, um deinen Weg aufzuzeichnen, Tagebuch zu führen und deine Familie mitzunehmen.',
    link: 'Zurück zur Anmeldung',
  },
  offline: 'Kein Empfang. Zum Anmelden brauchst du eine Verbindung.',
  signUp: {
    title: 'Neu bei Vieira',
    intro: 'Deine Wanderungen sind privat. Niemand sieht, wo du bist, wenn du es nicht möchtest.',
    action: 'Konto erstellen',
    link: 'Neues Konto erstellen',
  },
  reset: {
    title: 'Neues Passwort',
    intro: 'Wir schicken dir einen Link, mit dem du ein neues Passwort wählst.',
    action: 'Link senden',
    link: 'Passwort vergessen?',
    sent: 'Falls es zu {{email}} ein Konto gibt, ist der Link unterwegs.',
  },
  fields: {
    email: 'E-Mail',
    password: 'Passwort',
    showPassword: 'Passwort anzeigen',
    hidePassword: 'Passwort verbergen',
    displayName: 'Dein Name',
    displayNameHint: 'Das sehen deine Begleiter und andere Pilger. Der Vorname genügt.',
    code: 'Sechsstelliger Code',
  },
  refusal: {
    wrongCredentials: 'E-Mail und Passwort passen nicht zusammen.',
    emailInUse: 'Zu dieser E-Mail gibt es schon ein Konto. Melde dich an.',
    tooManyAttempts: 'Zu viele Versuche. Warte ein paar Minuten und versuche es erneut.',
    accountDisabled: 'Dieses Konto wurde gesperrt.',
    wrongCode: 'Der Code stimmt nicht. Sieh in der neuesten E-Mail nach.',
    codeExpired: 'Dieser Code gilt nicht mehr. Fordere einen neuen an.',
    rateLimited: 'Zu viele Codes. Versuche es später oder nutze dein Passwort.',
    recentSignInRequired: 'Bitte bestätige noch einmal, dass du es bist.',
  },
  code: {
    title: 'Per E-Mail anmelden',
    intro: 'Ganz ohne Passwort. Wir mailen dir einen sechsstelligen Code.',
    link: 'Code per E-Mail',
    send: 'Code senden',
    sent: 'Wir haben einen Code an {{email}} gesendet. Er gilt {{minutes}} Minuten.',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs.',
    confirmed: 'Deine E-Mail ist bestätigt. Wie dürfen wir dich nennen?',
    revokedTitle: 'Wir haben dein Konto gesichert',
    revokedMessage:
      'Diese E-Mail war noch nie bestätigt, also hätte jeder sie registrieren können. Das bisherige Passwort und die Begleiter-Links gelten nicht mehr, andere Handys sind abgemeldet und andere Pilger sehen dich nicht. Dein Tagebuch ist unverändert.',
    continue: 'Weiter',
    passwordTitle: 'Mit Passwort registriert?',
    passwordWarning:
      'Dein erster Code macht das Passwort und deine Begleiter-Links ungültig und meldet deine anderen Handys ab. Setzt du das Passwort zurück, bleiben die Links gültig.',
    resetInstead: 'Passwort zurücksetzen',
  },
  legal: {
    consent:
      'Mit dem Konto akzeptierst du die Bedingungen samt Gemeinschaftsregeln und bestätigst, die Datenschutzerklärung gelesen zu haben.',
    terms: 'Bedingungen',
    privacy: 'Datenschutz',
  },
};
