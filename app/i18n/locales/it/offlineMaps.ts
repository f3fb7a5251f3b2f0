import type * as en from '../en';

export const offlineMaps: typeof en.offlineMaps = {
  title: 'Mappe offline',
  subtitle: 'Funzionano anche senza campo',
  downloadMaps: 'Scarica le mappe',
  viewDownloads: 'Vedi i download',
  estimatedSize: 'Circa {{size}}',
  storage: 'Su questo telefono · {{percent}}% del limite di mappe',
  empty: {
    title: 'Porta la mappa con te',
    message:
      'In montagna il campo va e viene. Scarica il percorso con il Wi-Fi e avrai la mappa quando serve.',
  },
  sheet: {
    wholeRoute: 'Tutto il percorso',
    section: 'Un tratto',
    explanation: 'Copre il cammino e 2 km per lato. Tappe e ostelli funzionano già senza campo.',
    from: 'Da {{name}}',
    to: 'Fino a {{name}}',
    fromTitle: 'Inizio del tratto',
    toTitle: 'Fine del tratto',
    download: 'Scarica',
    downloadLater: 'Scarica più tardi',
    offline: 'Non c’è campo. Il download potrà iniziare quando avrai il Wi-Fi.',
  },
  mobileData: {
    question: 'Stai usando i dati mobili e le mappe pesano molto. Vuoi scaricarle lo stesso?',
    allow: 'Usa i dati mobili',
    wait: 'Aspetta il Wi-Fi',
  },
  refusal: {
    alreadyRequested: 'Queste tappe sono già nei tuoi download.',
    tilePackLimit:
      'Sono più mappe di quante un telefono possa tenerne. Scegli un tratto più breve o elimina un altro download.',
  },
  status: {
    queued: 'In coda',
    downloading: 'Download in corso',
    ready: 'Pronta',
    failed: 'Non riuscito',
  },
  waitingFor: {
    signal: 'In attesa di campo',
    wifi: 'In attesa del Wi-Fi',
  },
  region: {
    progress: '{{percent}}% di circa {{size}}',
    progressLabel: 'Avanzamento del download',
    failure: 'Il download si è interrotto. Controlla il campo e lo spazio libero sul telefono.',
    unknownRoute: 'Il tuo percorso',
  },
  deletion: {
    label: 'Elimina la mappa: {{name}}',
    title: 'Eliminare questa mappa?',
    message:
      'Per rivederla ti servirà campo. Le tappe che fanno parte di un altro download restano sul telefono.',
    confirm: 'Elimina la mappa',
  },
  cancellation: {
    label: 'Interrompi il download: {{name}}',
    title: 'Interrompere il download?',
    message: 'Quanto scaricato finora verrà rimosso dal telefono.',
    confirm: 'Interrompi il download',
  },
  outdated: {
    title: 'Percorso modificato',
    message:
      'Hai modificato il percorso dopo il download, quindi alcuni tratti potrebbero essere senza mappa.',
    action: 'Aggiorna le mappe',
  },
};
