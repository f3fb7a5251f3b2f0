import type { FollowerStrings } from './en';

export const de: FollowerStrings = {
  formatTitle: (name) => `Folge ${name} auf Vieira`,
  formatPushTitle: (name) => `Zuspruch von ${name}`,
  formatUpdated: (age) => `${age} aktualisiert`,
  privacyNote: 'Dieser Link ist nur für dich. Bitte gib ihn nicht weiter.',
  notices: {
    preview: {
      title: 'Folge einer Wanderung auf Vieira',
      description:
        'Öffne diesen privaten Link im Browser, um der Wanderung zu folgen und Zuspruch zu senden.',
    },
    invalidLink: {
      title: 'Dieser Link ist nicht mehr gültig',
      description: 'Prüfe, ob du den ganzen Link geöffnet hast, oder bitte um einen neuen.',
    },
    failure: {
      title: 'Wir können diese Seite gerade nicht anzeigen',
      description:
        'Das Problem liegt bei uns und hat nichts mit der Wanderung zu tun. Versuche es in ein paar Minuten noch einmal.',
    },
  },
  statuses: {
    notStarted: {
      label: 'Noch nicht gestartet',
      formatHeadline: (name, village) => `${name} startet in ${village}`,
    },
    walking: {
      label: 'Unterwegs',
      formatHeadline: (name, village) => `${name} wandert bei ${village}`,
    },
    paused: {
      label: 'Pause',
      formatHeadline: (name, village) => `${name} macht Pause bei ${village}`,
    },
    arrived: {
      label: 'Für heute angekommen',
      formatHeadline: (name, village) => `${name} ist in ${village}`,
    },
    noNews: {
      label: 'Warten auf Neuigkeiten',
      formatHeadline: (name, village) => `${name} war zuletzt bei ${village}`,
    },
    finished: {
      label: 'Wanderung beendet',
      formatHeadline: (name, village) => `${name} hat ${village} erreicht`,
    },
  },
  noNews: {
    formatSince: (time) => `Nichts Neues seit ${time} (Ortszeit).`,
    note: 'Das kommt oft vor: Lange Abschnitte haben keinen Empfang, und viele Pilger schalten ihr Handy aus, um Akku zu sparen.',
  },
  offRoute: {
    formatHeadline: (name) => `${name} wandert abseits der Hauptroute`,
    formatNote: (village) => `Die Karte zeigt den letzten Punkt auf der Route, bei ${village}.`,
  },
  totals: {
    walked: 'Gewandert',
    remaining: 'Bis zum Ziel',
    climbed: 'Aufstieg',
    day: 'Tag',
    days: 'Tage',
    progress: 'Fortschritt auf der Route',
  },
  map: {
    formatDescription: (start, end) => `Karte der Wanderung von ${start} nach ${end}`,
    detail: 'Vergrößern',
    overview: 'Ganze Strecke',
    improve: 'Karte verbessern',
  },
  form: {
    formatTitle: (name) => `Schick ${name} ein paar Worte`,
    name: 'Dein Name',
    message: 'Deine Nachricht',
    send: 'Zuspruch senden',
    required: 'Bitte fülle dieses Feld aus.',
    formatTooLong: (count) => `Bitte verwende höchstens ${count} Zeichen.`,
    sent: 'Nachricht gesendet. Sie kommt an, sobald das Handy Empfang hat.',
    walkFinished:
      'Wanderung beendet: Neue Nachrichten sind nicht mehr möglich. Die Tage und Fotos bleiben hier für dich.',
    rateLimited:
      'Nicht gesendet: Dieser Link hat sein Tageslimit an Nachrichten erreicht. Versuche es morgen wieder.',
    notSent:
      'Deine Nachricht konnte nicht gesendet werden. Prüfe die Verbindung und versuche es erneut.',
  },
  timeline: {
    title: 'Tag für Tag',
    formatDay: (dayNumber) => `Tag ${dayNumber}`,
    formatFromTo: (start, end) => `Von ${start} nach ${end}`,
    formatSoFar: (distance) => `bisher ${distance}`,
    beforeStart: 'Vor dem Start',
    openStage: 'Auf dem Weg',
    overnightStop: 'Übernachtung',
    places: 'Orte',
    earlier: 'Frühere Tage',
    latest: 'Zurück zu den neuesten Tagen',
    empty: 'Hier erscheinen Etappe, Übernachtung und Fotos jedes Tages.',
    emptyFinished: 'Auf dieser Wanderung wurden keine Etappen aufgezeichnet.',
  },
  photos: {
    title: 'Fotos',
    formatDescription: (date) => `Foto vom ${date}`,
    formatShowAll: (count) => `Alle ${count} Fotos`,
    more: 'Weitere Fotos',
    empty: 'Von diesem Tag gibt es keine Fotos.',
    back: 'Zurück zur Wanderung',
    close: 'Schließen',
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
  },
};
