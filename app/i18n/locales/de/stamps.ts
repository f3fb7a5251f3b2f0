import type * as en from '../en';

export const stamps: typeof en.stamps = {
  add: 'Stempel hinzufügen',
  passport: 'Pilgerpass',
  stampCount_one: '{{count}} Stempel',
  stampCount_other: '{{count}} Stempel',
  page: 'Seite {{pageNumber}}',
  stampLabel: 'Stempel aus {{place}}, {{date}}',
  firstStamp: 'Dein erster Stempel',
  nextStamp: 'Dein nächster Stempel',
  disclaimer:
    'Diese Kopie ist ein Andenken. Das Pilgerbüro prüft die Stempel in deinem offiziellen Pilgerpass.',
  compostela: {
    progress: 'Heute {{stampCount}} von {{requiredCount}} Stempeln',
    complete: 'Heute {{stampCount}} Stempel: geschafft',
    rule: 'Auf den letzten 100 km verlangt die Compostela zwei pro Tag im offiziellen Pilgerpass.',
  },
  editor: {
    newTitle: 'Neuer Stempel',
    editTitle: 'Stempel',
    photograph: 'Stempel fotografieren',
    preview: 'Foto des Stempels',
    camera: 'Kamera',
    retake: 'Neues Foto',
    library: 'Galerie',
    photoRequired: 'Füge zuerst ein Foto des Stempels hinzu.',
    place: 'Ort',
    placeHint: 'Dorf, Herberge, Kirche oder Café des Stempels',
    date: 'Datum',
    save: 'Stempel speichern',
    discardTitle: 'Ohne Speichern schließen?',
    discardMessage: 'Was du hier ergänzt oder geändert hast, geht verloren.',
  },
  saved: 'Stempel gespeichert',
  deletion: {
    title: 'Diesen Stempel löschen?',
    message: 'Der Stempel aus {{place}} und sein Foto verschwinden endgültig.',
    confirm: 'Stempel löschen',
    done: 'Stempel gelöscht',
  },
};
