import type * as en from '../en';

export const trail: typeof en.trail = {
  subtitle: {
    default: 'Pilger auf deinem Weg',
    visible: '{{route}} · sichtbar',
    hidden: '{{route}} · verborgen',
  },
  sections: {
    people: 'Leute',
    board: 'Pinnwand',
    messages: 'Chats',
  },
  guest: {
    title: 'Triff die Pilger um dich herum',
    message:
      'Melde dich an, um zu sehen, wer vor dir geht, Tipps vom Weg zu lesen und in Kontakt zu bleiben.',
  },
  intro: {
    title: 'Sollen andere Pilger dich sehen?',
    preview: 'Du bleibst verborgen, bis du zustimmst. Mehr als das sehen sie nicht:',
    position: {
      title: 'Nie dein genauer Standort',
      message: 'Nur der nächste Ort und deine Stelle am Weg, auf 500 m gerundet.',
    },
    audience: {
      title: 'Nur Pilger auf deiner Route',
      message: '12 Stunden nach deinem letzten Schritt verschwindest du.',
    },
    control: {
      title: 'Jederzeit verbergen',
      message: 'Du siehst die anderen weiterhin und kannst die Pinnwand nutzen.',
    },
    decline: 'Verborgen bleiben',
  },
  visibility: {
    show: 'Für Pilger sichtbar sein',
    detail: 'Dein Name und dein Standort, auf 500 m gerundet',
    hidden: 'Andere Pilger sehen dich nicht.',
    stale:
      'Dein Standort wurde {{age}} aktualisiert. Andere sehen dich wieder, sobald du weitergehst.',
  },
  location: {
    noWalk: {
      title: 'Alles beginnt mit deiner Wanderung',
      message: 'Starte eine Wanderung, um Pilger und Beiträge in deiner Nähe zu sehen.',
    },
    customRoute: {
      title: 'Dein ganz eigener Weg',
      message:
        'Eigene Routen sind privat und haben weder Pilgerliste noch Pinnwand. Chats funktionieren weiterhin.',
    },
    noPosition: {
      title: 'Dein Standort fehlt noch',
      message:
        'Starte die heutige Etappe, um Pilger in deiner Nähe zu sehen und Beiträge zu schreiben.',
    },
    farFromRoute: {
      title: 'Du bist abseits der Route',
      message:
        'Pilger und Pinnwand gibt es bis {{distance}} neben der Route. Bis dahin sieht dich niemand.',
    },
  },
  status: {
    offlineTitle: 'Kein Empfang',
    offlineMessage: 'Das wird geladen, sobald du wieder Empfang hast.',
    failedTitle: 'Laden fehlgeschlagen',
    pausedMessage: 'Setze deine Wanderung fort, um zu sehen, was um dich herum los ist.',
    offlineAge: 'Kein Empfang. Stand: {{age}}.',
    failedAge: 'Aktualisieren fehlgeschlagen. Stand: {{age}}.',
  },
  people: {
    ahead: 'Vor dir',
    behind: 'Hinter dir',
    village: 'Im nächsten Ort',
    count_one: '{{count}} Pilger',
    count_other: '{{count}} Pilger',
    minimumCount: '{{minimum}}+ Pilger',
    empty: {
      ahead: 'Bis {{distance}} vor dir ist niemand unterwegs.',
      behind: 'Bis {{distance}} hinter dir ist niemand unterwegs.',
      village: 'Noch niemand in {{village}}. Bis dort sind es {{distance}}.',
      farVillage: 'Das nächste Etappenziel ist {{village}}, noch {{distance}}.',
      routeEnd: 'Du hast das Ende der Route erreicht.',
    },
    nobody: {
      title: 'Ein ruhiger Abschnitt',
      message: 'Gerade teilt niemand in der Nähe den Standort. Wer es tut, erscheint hier.',
    },
    showMore: 'Mehr anzeigen',
    connected: 'Verbunden',
  },
  strip: {
    you: 'Du',
    summary:
      'Pilger auf der Route: {{ahead}} vor dir, {{behind}} hinter dir, {{village}} im nächsten Ort',
  },
  board: {
    title: 'In deiner Nähe',
    range: 'Bis {{distance}}',
    write: 'Beitrag schreiben',
    older: 'Ältere Beiträge anzeigen',
    empty: {
      title: 'Die Pinnwand ist noch leer',
      message:
        'Ein offenes Café, ein trockener Brunnen, Pläne fürs Abendessen? Sag es den Pilgern um dich herum.',
    },
  },
  post: {
    timeLeft: 'Noch {{duration}}',
    own: 'Dein Beitrag',
    options: 'Optionen für den Beitrag von {{name}}',
    sending: 'Wird veröffentlicht',
    failed: 'Nicht veröffentlicht',
    delete: 'Beitrag löschen',
    deleteTitle: 'Diesen Beitrag löschen?',
    deleteMessage:
      'Er verschwindet für alle von Pinnwand und Karte. Einmal veröffentlicht, zählt er weiter zu deinen {{limit}} Beiträgen pro Tag.',
    sheetTitle: 'Von der Pinnwand',
  },
  refusal: {
    rateLimited:
      'Du kannst {{limit}} Beiträge in 24 Stunden schreiben. Versuch es später noch einmal.',
    abusiveText: 'Bitte lass beleidigende Wörter weg.',
    notOnRoute: 'Die Wanderung zu diesem Beitrag gibt es nicht mehr.',
    outdated:
      'Das hast du vor über 48 Stunden geschrieben. Schreib einen neuen Beitrag, wenn es noch gilt.',
  },
  composer: {
    title: 'Neuer Beitrag',
    placeholder: 'Was sollten andere Pilger wissen?',
    privacy:
      'Pilger bis {{distance}} entfernt sehen das 48 Stunden lang, mit deinem Namen und ungefähren Standort.',
    submit: 'Veröffentlichen',
    sending: 'Dein Beitrag ist auf dem Weg zur Pinnwand',
    queued: 'Gespeichert. Wird veröffentlicht, sobald du Empfang hast.',
  },
  rules: {
    title: 'Regeln für alle',
    subtitle: 'Vor deinem ersten Beitrag',
    kind: {
      title: 'Sei freundlich',
      message: 'Keine Beleidigungen, kein Hass, keine Drohungen, nichts Sexuelles.',
    },
    privacy: {
      title: 'Schütze andere',
      message: 'Verrate nie, wo jemand schläft, und keine Daten anderer.',
    },
    useful: {
      title: 'Bleib hilfreich',
      message: 'Keine Werbung, kein Spam.',
    },
    enforcement:
      'Wir prüfen jede Meldung. Bei Verstößen entfernen wir den Beitrag und können das Konto sperren.',
    accept: 'Einverstanden',
  },
};
