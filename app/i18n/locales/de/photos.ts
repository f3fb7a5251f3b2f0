import type * as en from '../en';

export const photos: typeof en.photos = {
  add: 'Fotos hinzufügen',
  addSubtitle: 'Sichtbar für dich und die Begleiter dieser Wanderung',
  source: {
    camera: {
      title: 'Foto aufnehmen',
      subtitle: 'Erscheint dort, wo du gerade bist',
    },
    library: {
      title: 'Aus der Galerie wählen',
      subtitle: 'Jedes kommt zum Tag seiner Aufnahme',
    },
  },
  progress: 'Foto {{current}} von {{total}} wird hinzugefügt',
  added_one: 'Foto hinzugefügt',
  added_other: '{{count}} Fotos hinzugefügt',
  notAdded_one: 'Ein Foto wurde nicht hinzugefügt',
  notAdded_other: '{{count}} Fotos wurden nicht hinzugefügt',
  failure: {
    cameraDenied: {
      title: 'Der Kamerazugriff ist aus',
      message: 'Erlaube es in den Einstellungen oder wähle ein Foto aus der Galerie.',
    },
    cameraUnavailable: {
      title: 'Die Kamera ließ sich nicht öffnen',
      message: 'Versuche es noch einmal oder wähle ein Foto aus der Galerie.',
    },
    unreadableImage: {
      title: 'Das Foto ließ sich nicht öffnen',
      message:
        'Ein Foto ist nicht lesbar, wenn es beschädigt ist oder ohne Empfang nur in der Cloud liegt.',
    },
    storage: {
      title: 'Dein Handy ist voll',
      message:
        'Schaffe Platz auf dem Handy und versuche es erneut. Alles Gespeicherte bleibt erhalten.',
    },
  },
  photoLabel: 'Foto, {{date}}',
  upload: {
    uploading: 'Wird hochgeladen',
    waiting: 'Wartet auf Empfang',
    failed: 'Nicht hochgeladen',
  },
  empty: {
    title: 'Halte fest, was du siehst',
    message: 'Hier sammeln sich deine Fotos Tag für Tag, auch ohne Empfang.',
  },
  select: 'Wählen',
  deleteSelected: 'Löschen ({{selectedCount}})',
  deletion: {
    title_one: 'Dieses Foto löschen?',
    title_other: '{{count}} Fotos löschen?',
    message_one:
      'Es verschwindet endgültig aus deinem Tagebuch, von der Karte und von der Seite deiner Begleiter.',
    message_other:
      'Sie verschwinden endgültig aus deinem Tagebuch, von der Karte und von der Seite deiner Begleiter.',
    confirm_one: 'Foto löschen',
    confirm_other: '{{count}} Fotos löschen',
    done_one: 'Foto gelöscht',
    done_other: '{{count}} Fotos gelöscht',
  },
  viewer: {
    position: '{{current}} von {{total}}',
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
    share: 'Teilen',
    notDownloaded: 'Das große Foto ist noch nicht auf diesem Handy. Es wird bei Empfang geladen.',
    onOtherPhone: 'Dieses Foto erscheint, sobald dein anderes Handy es hochgeladen hat.',
  },
  failedUploads_one: 'Ein Foto wurde nicht hochgeladen. Es ist noch auf diesem Handy.',
  failedUploads_other: '{{count}} Fotos wurden nicht hochgeladen. Sie sind noch auf diesem Handy.',
};
