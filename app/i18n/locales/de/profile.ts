import type * as en from '../en';

export const profile: typeof en.profile = {
  subtitle: 'Dein Camino, deine Einstellungen',
  guest: {
    title: 'Dein Camino beginnt hier',
  },
  memberSince: 'Dabei seit {{date}}',
  stats: {
    distance: 'Gewandert',
    ascent: 'Aufstieg',
    stages_one: 'Etappe',
    stages_other: 'Etappen',
    stamps_one: 'Stempel',
    stamps_other: 'Stempel',
  },
  editName: 'Namen ändern',
  sections: {
    settings: 'Einstellungen',
    backpack: 'Dein Rucksack',
    account: 'Konto',
  },
  visibility: {
    on: 'Sie sehen Name und grobe Entfernung, nie deinen genauen Standort',
    off: 'Du stehst nicht in der Liste der Leute in der Nähe',
  },
  language: 'Sprache',
  links: {
    placesDetail: 'Deine Brunnen, Cafés und Unterstände',
    purchasesDetail: 'Freischalten oder wiederherstellen',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Dein Tagebuch ist da, wenn du dich wieder anmeldest. Kein anderes Konto auf diesem Handy kann es sehen.',
    openStage: 'Eine Etappe läuft. Die Aufzeichnung endet und deine Wanderung pausiert.',
    unsynced_one:
      '{{count}} Eintrag ist nur auf diesem Handy. Er wird bei der nächsten Anmeldung hier hochgeladen und geht verloren, wenn du die App löschst.',
    unsynced_other:
      '{{count}} Einträge sind nur auf diesem Handy. Sie werden bei der nächsten Anmeldung hier hochgeladen und gehen verloren, wenn du die App löschst.',
    stillVisible:
      'Ohne Empfang bleibt deine letzte grobe Position bis zu 12 Stunden für andere Pilger sichtbar.',
    queuedRevocation:
      'Ein entfernter Begleiter-Link funktioniert vielleicht noch. Er endet erst, wenn dieses Handy online ist und du angemeldet bist.',
  },
  uploads: {
    title: 'Offene Uploads',
    none: 'Alles ist gesichert',
    noneMessage: 'Was du ohne Empfang hinzufügst, wartet hier und wird von selbst hochgeladen.',
    waitingCount: '{{count}} ausstehend',
    failedCount: '{{count}} nicht angenommen',
    waitingTitle: 'Wartet auf Upload',
    waitingMessage: 'Sicher auf diesem Handy. Vieira versucht es von selbst weiter.',
    failedTitle: 'Bitte prüfen',
    failedMessage:
      'Das ließ sich nicht in deinem Konto speichern. Versuche es erneut oder verwirf es.',
    offline: 'Kein Empfang. Es geht weiter, sobald du online bist.',
    uploadNow: 'Jetzt hochladen',
    retryGroup: 'Erneut versuchen: {{name}}',
    discardGroup: 'Verwerfen: {{name}}',
    discardTitle_one: 'Änderung verwerfen?',
    discardTitle_other: '{{count}} Änderungen verwerfen?',
    discardMessage:
      'Was dein Konto nie erreicht hat, wird von diesem Handy gelöscht. Bearbeitetes geht auf den letzten gespeicherten Stand zurück.',
    discardWalkWarning:
      'Eine nie hochgeladene Wanderung wird mit allen Etappen, Fotos, Stempeln und Einträgen gelöscht.',
    unreadable_one:
      '{{count}} gespeicherter Eintrag ist nicht lesbar. Er bleibt auf dem Handy, lässt sich aber weder anzeigen noch hochladen.',
    unreadable_other:
      '{{count}} gespeicherte Einträge sind nicht lesbar. Sie bleiben auf dem Handy, lassen sich aber weder anzeigen noch hochladen.',
    unreadableSummary: 'Manche Einträge sind nicht lesbar',
    category: {
      routes: 'Eigene Routen',
      walks: 'Wanderungen',
      stageLogs: 'Gewanderte Etappen',
      photos: 'Fotos',
      journalEntries: 'Tagebucheinträge',
      stamps: 'Stempel',
      places: 'Orte',
      followInvites: 'Begleiter-Links',
      encouragements: 'Grüße von daheim',
      posts: 'Pinnwand-Beiträge',
      messages: 'Nachrichten',
      settings: 'Profileinstellungen',
      other: 'Weitere Änderungen',
      moderation: 'Blockierungen, Meldungen, Trennungen',
    },
  },
  about: {
    title: 'Über Vieira',
    detail: 'Datenschutz, Bedingungen, Quellen',
    tagline: 'Benannt nach der Muschel, die Pilgern den Weg zeigt.',
    version: 'Version {{version}}',
    privacyDetail: 'Was wir speichern und wer es sieht',
    termsDetail: 'Mit Regeln und Kontakt',
    routeData: 'Routendaten',
    credits: 'Mit Dank an',
    credit: {
      maps: 'Karten',
      weather: 'Wetter',
      font: 'Schrift',
      icons: 'Symbole',
    },
  },
  deletion: {
    title: 'Konto löschen',
    warningTitle: 'Das lässt sich nicht rückgängig machen',
    warning: 'Das Konto von {{email}} wird bei Vieira und auf diesem Handy gelöscht.',
    erasedTitle: 'Was du verlierst',
    keptTitle: 'Was dir bleibt',
    item: {
      journal: 'Wanderungen und Tagebuch',
      journalDetail: 'Strecken, Einträge, Fotos, Stempel, Orte und eigene Routen',
      followers: 'Begleiter-Links',
      followersDetail: 'Sie enden sofort, und die Grüße von daheim werden gelöscht',
      connections: 'Kontakte und Beiträge',
      connectionsDetail: 'Unterhaltungen werden für beide Seiten gelöscht',
      purchases: 'Käufe im Store',
      purchasesDetail: 'In einem neuen Konto wiederherstellbar',
      health: 'Daten in deiner Gesundheits-App',
      healthDetail: 'Lösche sie dort, wenn du möchtest',
    },
    start: 'Mein Konto löschen',
    confirmTitle: 'Bist du es?',
    confirmMessage: 'Danach werden deine Wanderungen, Fotos und Nachrichten endgültig gelöscht.',
    emailedCode: 'E-Mail-Code',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto ist gelöscht. Buen Camino.',
  },
};
