import type * as en from '../en';

export const photos: typeof en.photos = {
  add: 'Aggiungi foto',
  addSubtitle: 'Le vedi tu e chi segue questo cammino',
  source: {
    camera: {
      title: 'Scatta una foto',
      subtitle: 'Compare dove ti trovi ora',
    },
    library: {
      title: 'Scegli dalla galleria',
      subtitle: 'Ognuna va al giorno dello scatto',
    },
  },
  progress: 'Aggiungo la foto {{current}} di {{total}}',
  added_one: 'Foto aggiunta',
  added_other: '{{count}} foto aggiunte',
  notAdded_one: 'Una foto non è stata aggiunta',
  notAdded_other: '{{count}} foto non sono state aggiunte',
  failure: {
    cameraDenied: {
      title: 'L’accesso alla fotocamera è disattivato',
      message: 'Consentilo nelle impostazioni del telefono o scegli una foto dalla galleria.',
    },
    cameraUnavailable: {
      title: 'La fotocamera non si è aperta',
      message: 'Riprova o scegli una foto dalla galleria.',
    },
    unreadableImage: {
      title: 'Impossibile aprire la foto',
      message:
        'Una foto non si può leggere se è danneggiata, o se è ancora nel cloud e non hai campo.',
    },
    storage: {
      title: 'Il telefono è pieno',
      message: 'Libera spazio sul telefono e riprova. Ciò che hai già salvato è al sicuro.',
    },
  },
  photoLabel: 'Foto, {{date}}',
  upload: {
    uploading: 'Caricamento in corso',
    waiting: 'In attesa di campo',
    failed: 'Caricamento non riuscito',
  },
  empty: {
    title: 'Conserva ciò che hai visto',
    message: 'Le tue foto si raccolgono qui giorno per giorno, anche senza campo.',
  },
  select: 'Seleziona',
  deleteSelected: 'Elimina ({{selectedCount}})',
  deletion: {
    title_one: 'Eliminare questa foto?',
    title_other: 'Eliminare {{count}} foto?',
    message_one: 'Sparirà per sempre dal diario, dalla mappa e dalla pagina di chi ti segue.',
    message_other: 'Spariranno per sempre dal diario, dalla mappa e dalla pagina di chi ti segue.',
    confirm_one: 'Elimina foto',
    confirm_other: 'Elimina {{count}} foto',
    done_one: 'Foto eliminata',
    done_other: '{{count}} foto eliminate',
  },
  viewer: {
    position: '{{current}} di {{total}}',
    previous: 'Foto precedente',
    next: 'Foto successiva',
    share: 'Condividi',
    notDownloaded:
      'La foto intera non è ancora su questo telefono. Si caricherà quando avrai campo.',
    onOtherPhone: 'Questa foto comparirà quando l’altro telefono l’avrà caricata.',
  },
  failedUploads_one: 'Una foto non è stata caricata. È ancora su questo telefono.',
  failedUploads_other: '{{count}} foto non sono state caricate. Sono ancora su questo telefono.',
};
