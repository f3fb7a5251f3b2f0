import type * as en from '../en';

export const builder: typeof en.builder = {
  newTitle: 'Deine Route',
  editTitle: 'Route ändern',
  emptySubtitle: 'Zeichnen oder importieren',
  summary_one: '{{distance}} · {{count}} Etappe',
  summary_other: '{{distance}} · {{count}} Etappen',
  mapLabel: 'Karte zum Zeichnen deiner Route',
  undo: 'Rückgängig',
  tool: {
    draw: 'Punkte setzen',
    split: 'Etappen teilen',
  },
  hint: {
    start: 'Tippe auf deinen Startpunkt',
    draw: 'Tippe für einen neuen Punkt oder auf einen Punkt, um ihn zu ändern.',
    split: 'Tippe dort auf die Linie, wo du übernachten willst.',
    move: 'Tippe auf die Karte, um den Punkt dorthin zu verschieben.',
    next: 'Tippe jetzt auf den nächsten Punkt',
    straightLines: 'Punkte werden gerade verbunden. Zoome heran und setze an jeder Biegung einen.',
    stages: 'Beende Etappen, wo du übernachtest',
  },
  waypoint: {
    title: 'Punkt {{number}} von {{total}}',
    remove: 'Punkt entfernen',
    deselect: 'Auswahl aufheben',
  },
  stage: {
    detail: '{{distance}} ab {{start}}',
    end: 'Etappenende',
    edit: 'Etappe ändern',
    endName: 'Wo endet sie?',
    merge: 'Mit der nächsten Etappe verbinden',
  },
  defaults: {
    route: 'Meine Route',
    start: 'Start',
    stop: 'Halt {{order}}',
  },
  save: {
    title: 'Benenne deine Route',
    name: 'Name der Route',
    startName: 'Startort',
    endName: 'Zielort',
    action: 'Route speichern',
    walksKept: 'Deine bisherigen Wanderungen auf dieser Route behalten den alten Verlauf.',
    done: 'Route gespeichert',
  },
  reset: {
    action: 'Neu anfangen',
    title: 'Neu anfangen?',
    message: 'Nicht gespeicherte Punkte und Namen werden entfernt.',
  },
  gpx: {
    import: 'GPX-Datei importieren',
    reading: 'Datei wird gelesen…',
    failed: 'Die Datei wurde nicht importiert',
    refusal: {
      fileTooLarge: 'Sie ist größer als {{maxSizeMb}} MB. Exportiere sie mit weniger Punkten.',
      notGpx: 'Das ist keine GPX-Datei. Wähle eine mit der Endung .gpx.',
      unsupportedEncoding:
        'Ihre Zeichenkodierung wird nicht unterstützt. Exportiere sie als UTF-8.',
      malformedXml: 'Sie ist beschädigt oder unvollständig. Lade oder exportiere sie erneut.',
      invalidCoordinates: 'Einige Punkte haben ungültige Koordinaten.',
      noLine: 'Sie enthält weder Track noch Route.',
      tooManyStages: 'Sie hat mehr als {{maxStageCount}} einzelne Abschnitte.',
      unreadable: 'Sie ließ sich nicht öffnen. Speichere sie auf dem Handy und versuche es erneut.',
    },
  },
  refusal: {
    tooManyWaypoints: 'Eine Route kann höchstens {{maxWaypointCount}} Punkte haben.',
    tooFewWaypoints: 'Setze mindestens zwei Punkte.',
    tooManyStages: 'Eine Route kann höchstens {{maxStageCount}} Etappen haben.',
    emptyStage: 'Eine Etappe hat keine Länge. Verschiebe oder entferne ihren letzten Punkt.',
    nameTooLong: 'Einer der Namen ist zu lang.',
  },
  menu: {
    editDetail: 'Verlauf, Etappen und Namen ändern',
    delete: 'Route löschen',
    deleteTitle: 'Diese Route löschen?',
    deleteMessage:
      'Sie wird auf all deinen Handys aus deinen Routen entfernt. Deine Wanderungen darauf bleiben im Tagebuch.',
    deleted: 'Route gelöscht',
  },
};
