import type * as en from '../en';

export const followers: typeof en.followers = {
  notifications: {
    channel: 'Nachrichten',
    title: 'Mitteilungen sind aus',
    message: 'Nachrichten kommen weiter an, aber dein Handy meldet sie nicht.',
    enable: 'Mitteilungen einschalten',
  },
  title: 'Begleiter',
  offline: 'Kein Empfang. Für einen neuen Link brauchst du eine Verbindung.',
  empty: {
    title: 'Nimm deine Liebsten mit',
    message: 'Gib jeder Person einen privaten Link zu deiner Wanderung. Ohne App und ohne Konto.',
  },
  summary: {
    followers_one: '{{count}} Person kann dir folgen',
    followers_other: '{{count}} Personen können dir folgen',
    open: 'Jeder Link ist privat, und du kannst ihn widerrufen.',
    finished:
      'Deine Wanderung ist beendet. Die Links zeigen sie weiter, nehmen aber keine Nachrichten mehr an.',
  },
  invite: {
    opened: 'Geöffnet {{age}}',
    notOpened: 'Noch nicht geöffnet',
    messages_one: '{{count}} Nachricht',
    messages_other: '{{count}} Nachrichten',
    revoked: 'Widerrufen',
    revocationPending: 'Widerruf ausstehend',
    revocationFailed: 'Widerruf fehlgeschlagen',
    stillWorks: 'Dieser Link funktioniert vorerst noch',
    remove: 'Aus der Liste entfernen',
  },
  create: {
    action: 'Jemanden einladen',
    subtitle: 'Ein Link pro Person',
    label: 'Für wen ist der Link?',
    placeholder: 'Zum Beispiel Mama',
    hint: 'Nur du siehst diesen Namen.',
    submit: 'Link erstellen',
  },
  refusal: {
    walkNotFound: 'Diese Wanderung ist noch nicht hochgeladen. Versuche es gleich noch einmal.',
    inviteRevoked: 'Dieser Link wurde widerrufen. Erstelle einen neuen.',
    tooManyInvites: 'Diese Wanderung hat schon die Höchstzahl an Links. Widerrufe zuerst einen.',
  },
  link: {
    title: 'Link für {{label}}',
    subtitle: 'Wer ihn hat, kann dieser Wanderung folgen.',
    shownOnce:
      'Sende ihn jetzt: Er wird nur einmal angezeigt. Geht er verloren, kannst du ihn ersetzen.',
    share: 'Link teilen',
    copy: 'Link kopieren',
    shareText: 'Folge meiner Wanderung mit diesem privaten Link: {{url}}',
  },
  replace: {
    action: 'Link ersetzen',
    subtitle: 'Einen neuen Link zum Senden erhalten',
    title: 'Link für {{label}} ersetzen?',
    message:
      'Der alte Link funktioniert dann nicht mehr, sende also den neuen. Die Nachrichten behältst du.',
  },
  revoke: {
    action: 'Link widerrufen',
    subtitle: 'Diese Person kann dir nicht mehr folgen',
    title: 'Link für {{label}} widerrufen?',
    message:
      'Die Person sieht deine Wanderung und Fotos nicht mehr und kann dir nicht mehr schreiben. Die Nachrichten behältst du.',
    offline: 'Kein Empfang. Der Link funktioniert, bis dein Handy wieder Empfang hat.',
  },
  visibility: {
    shared: 'Begleiter sehen',
    position: 'Deinen Namen und wo du auf der Route bist, auf 500 m gerundet',
    stages: 'Deine Strecke und wo du übernachtest',
    photos: 'Die Fotos und Orte dieser Wanderung',
    private: 'Sie sehen nie',
    track: 'Deine genaue Position oder deinen GPS-Track',
    journal: 'Dein Tagebuch, deine Stempel oder Notizen zu Orten',
    others: 'Andere Begleiter oder deren Nachrichten',
  },
  messages: {
    new: 'Neu',
    emptyTitle: 'Noch keine Nachrichten',
    emptyMessage: 'Hier sammeln sich die Worte der Menschen, die dieser Wanderung folgen.',
    invite: 'Begleiter einladen',
    awaitingSignal: 'Die neue Nachricht erscheint, sobald du Empfang hast.',
    delete: 'Nachricht von {{name}} löschen',
    deleteTitle: 'Diese Nachricht löschen?',
    deleteMessage: 'Die Nachricht von {{name}} wird endgültig aus deinem Tagebuch entfernt.',
    finishedTitle: 'Keine Nachrichten',
    finishedMessage: 'Zu dieser Wanderung gibt es keine Nachrichten von Begleitern.',
  },
};
