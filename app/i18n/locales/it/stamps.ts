import type * as en from '../en';

export const stamps: typeof en.stamps = {
  add: 'Aggiungi timbro',
  passport: 'Credenziale',
  stampCount_one: '{{count}} timbro',
  stampCount_other: '{{count}} timbri',
  page: 'Pagina {{pageNumber}}',
  stampLabel: 'Timbro di {{place}}, {{date}}',
  firstStamp: 'Il tuo primo timbro',
  nextStamp: 'Il prossimo timbro',
  disclaimer:
    'Questa copia è un ricordo. L’Ufficio del Pellegrino controlla i timbri della credenziale ufficiale.',
  compostela: {
    progress: '{{stampCount}} di {{requiredCount}} timbri oggi',
    complete: '{{stampCount}} timbri oggi: fatto!',
    rule: 'Negli ultimi 100 km, la Compostela ne richiede due al giorno sulla credenziale ufficiale.',
  },
  editor: {
    newTitle: 'Nuovo timbro',
    editTitle: 'Timbro',
    photograph: 'Fotografa il timbro',
    preview: 'Foto del timbro',
    camera: 'Fotocamera',
    retake: 'Rifai',
    library: 'Galleria',
    photoRequired: 'Prima aggiungi una foto del timbro.',
    place: 'Luogo',
    placeHint: 'Il paese, l’ostello, la chiesa o il bar del timbro',
    date: 'Data',
    save: 'Salva timbro',
    discardTitle: 'Chiudere senza salvare?',
    discardMessage: 'Ciò che hai aggiunto o modificato qui andrà perso.',
  },
  saved: 'Timbro salvato',
  deletion: {
    title: 'Eliminare questo timbro?',
    message: 'Il timbro di {{place}} e la sua foto spariranno per sempre.',
    confirm: 'Elimina timbro',
    done: 'Timbro eliminato',
  },
};
