import type * as en from '../en';

export const map: typeof en.map = {
  label: 'Karte: {{name}}',
  changeRoute: 'Route wechseln: {{name}}',
  showRoute: 'Ganze Route zeigen',
  showPosition: 'Meinen Standort zeigen',
  showOnMap: 'Auf der Karte zeigen',
  longPressHint: 'Oder drücke lange auf die Karte',
  offlineHint:
    'Kein Empfang, und die Karte dieser Route ist nicht geladen. Weg und Markierungen siehst du trotzdem.',
  picker: {
    title: 'Route wählen',
    summary: '{{distance}} ab {{startName}}',
    currentWalk: 'Deine aktuelle Wanderung',
    locked: 'Gesperrt',
  },
  filter: {
    hostels: 'Herbergen',
    water: 'Wasser',
    food: 'Essen',
    places: 'Meine Orte',
    photos: 'Fotos',
    posts: 'Beiträge',
  },
  pin: {
    hostel: 'Pilgerherberge',
    hostelDetails: 'Zur Herberge',
    water: 'Trinkwasser',
    food: 'Essen und Trinken',
    waterAdvice: 'Brunnen können trocken oder abgestellt sein. Nimm genug bis zum nächsten mit.',
    foodAdvice: 'Öffnungszeiten schwanken, besonders sonntags und in der Nebensaison.',
    photo: 'Dein Foto',
    openPhoto: 'Foto öffnen',
    distanceBefore: '{{distance}} vor {{name}}',
  },
  location: {
    onRoute: 'am Weg',
    offRoute: '{{distance}} vom Weg',
  },
  placeType: {
    water: 'Wasser',
    food: 'Essen',
    shelter: 'Schutz',
    other: 'Anderes',
  },
  form: {
    addTitle: 'Ort hinzufügen',
    addHere: 'Neuer Ort hier',
    editTitle: 'Ort bearbeiten',
    type: 'Art des Ortes',
    name: 'Name',
    namePlaceholder: {
      water: 'Brunnen an der Eiche',
      food: 'Café mit guter Tortilla',
      shelter: 'Vordach der Kirche',
      other: 'Blick über das Tal',
    },
    note: 'Notiz',
    notePlaceholder: 'Was möchtest du dir merken?',
    save: 'Ort speichern',
    signIn: 'Zum Speichern anmelden',
  },
  place: {
    private: 'Nur du siehst diesen Ort',
    shared: 'Im Tagebuch dieser Wanderung, sichtbar für deine Begleiter',
    saved: 'Ort gespeichert',
    deleted: 'Ort gelöscht',
    deleteTitle: '„{{name}}“ löschen?',
    deletePrivate:
      'Der Ort und seine Notiz verschwinden von deiner Karte. Das lässt sich nicht rückgängig machen.',
    deleteShared:
      'Der Ort und seine Notiz verschwinden von der Karte, aus dem Tagebuch und von der Seite deiner Begleiter. Das lässt sich nicht rückgängig machen.',
    delete: 'Ort löschen',
  },
  sync: {
    failure: 'Der Ort ist auf deinem Handy gespeichert, konnte aber nicht hochgeladen werden.',
    review: 'Uploads prüfen',
  },
  list: {
    title: 'Meine Orte',
    count_one: '{{count}} Ort',
    count_other: '{{count}} Orte',
    emptyTitle: 'Merk dir deine Entdeckungen',
    emptyMessage:
      'Ein kühler Brunnen, ein gutes Café, ein trockenes Vordach: Drücke lange auf die Karte, um den Ort zu speichern.',
    openMap: 'Karte öffnen',
    offline: 'Kein Empfang. Änderungen bleiben auf dem Handy und werden später hochgeladen.',
  },
  locating: 'Standort wird gesucht …',
};
