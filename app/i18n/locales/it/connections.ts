import type * as en from '../en';

export const connections: typeof en.connections = {
  connect: {
    title: 'Connetti',
    subtitle: 'Resta in contatto con chi hai incontrato',
    myCode: 'Il mio QR',
    scan: 'Scansiona QR',
  },
  code: {
    label: 'Il tuo codice QR per connetterti',
    countdown: 'Vale una volta · ancora {{time}}',
    creating: 'Creazione del codice',
    instruction: 'Chiedi all’altro pellegrino di scansionare questo codice. Poi potrete scrivervi.',
    offlineTitle: 'Per il codice serve il segnale',
    offlineMessage:
      'Entrambi i telefoni devono essere online. Il codice comparirà appena torna il segnale.',
    failedTitle: 'Impossibile creare il codice',
  },
  scan: {
    instruction: 'Inquadra il codice dell’altro pellegrino. Lo trova in Il mio QR.',
    connecting: 'Connessione in corso',
    again: 'Scansiona di nuovo',
  },
  camera: {
    undetermined: {
      title: 'Scansiona il codice di un pellegrino',
      message: 'La fotocamera legge solo il codice. Nessuna immagine viene salvata.',
      action: 'Apri la fotocamera',
    },
    denied: {
      title: 'Vieira non ha accesso alla fotocamera',
      message:
        'Consentilo nelle Impostazioni per scansionare un codice, oppure fai scansionare il tuo.',
    },
    failed: {
      title: 'La fotocamera non si è avviata',
      message: 'Chiudi le altre app che la usano, oppure fai scansionare il tuo codice.',
    },
  },
  refusal: {
    foreignCode: 'Questo non è un codice di Vieira. Chiedi di aprire Il mio QR.',
    selfScan: 'Questo è il tuo codice. Scansiona quello dell’altro pellegrino.',
    alreadyConnected: 'Siete già in contatto. Guarda in Messaggi.',
    tokenUsed: 'Questo codice è già stato usato. Chiedine uno nuovo.',
    tokenExpired: 'Questo codice è scaduto. Chiedine uno nuovo.',
    userUnavailable: 'Non puoi connetterti con questo pellegrino.',
    offline: 'Nessun segnale. Entrambi i telefoni devono essere online.',
  },
  connected: {
    title: 'Tu e {{name}} siete in contatto',
    message: 'Ora potete scrivervi, ovunque vi porti il cammino.',
    write: 'Saluta',
    another: 'Connetti un’altra persona',
  },
  list: {
    empty: {
      title: 'Tieni vicina la tua famiglia del Cammino',
      message:
        'Hai conosciuto qualcuno? Scansiona il suo codice QR o mostra il tuo per potervi scrivere.',
    },
    ownMessage: 'Tu: {{text}}',
    noMessages: 'Ancora nessun messaggio',
    unread: 'Nuovo',
  },
  conversation: {
    offline: 'Nessun segnale. I messaggi partiranno più tardi.',
    failed: 'Al momento non è possibile caricare nuovi messaggi.',
    since: 'In contatto dal {{date}}',
    empty: {
      title: 'Saluta {{name}}',
      message: 'Un semplice «Buen Camino!» è un buon inizio.',
    },
    ended: {
      title: 'Questa conversazione è terminata',
      message: 'Non siete più in contatto, quindi i messaggi sono stati eliminati.',
    },
    earlier: 'Mostra i messaggi precedenti',
    yesterday: 'Ieri',
  },
  message: {
    label: 'Messaggio',
    send: 'Invia',
    sending: 'Invio in corso',
    failed: 'Non inviato',
  },
  menu: {
    options: 'Opzioni per {{name}}',
    message: 'Invia un messaggio',
    connect: 'Connettetevi quando vi incontrate',
    connectDetail: 'Scansiona il suo codice QR per potervi scrivere',
    disconnect: 'Rimuovi contatto',
    report: 'Segnala',
    block: 'Blocca',
  },
  disconnect: {
    title: 'Rimuovere {{name}} dai contatti?',
    message:
      'La conversazione sarà eliminata per entrambi. Per riconnettervi dovrete scansionare un nuovo codice.',
    done: 'Hai rimosso {{name}}',
  },
  block: {
    title: 'Bloccare {{name}}?',
    message:
      'Non vi vedrete, non vedrete i vostri post e non potrete connettervi. L’eventuale conversazione sarà eliminata. Non riceverà alcun avviso.',
    hide: 'Nascondimi anche a tutti',
    hideDetail: 'Chi blocchi potrebbe vederti da un altro account.',
    done: 'Hai bloccato {{name}}',
  },
  report: {
    title: 'Segnala {{name}}',
    postEvidence: 'Esamineremo questo post. Non saprà chi lo ha segnalato.',
    personEvidence:
      'La esamineremo con gli eventuali messaggi recenti tra voi. Non saprà chi ha segnalato.',
    reasonLabel: 'Motivo',
    reasons: {
      harassment: 'Molestie o minacce',
      offensive: 'Parole o nome offensivi',
      spam: 'Spam o pubblicità',
      safety: 'Non mi sento al sicuro',
      other: 'Altro',
    },
    emergency: 'Se sei in pericolo, chiama subito il 112.',
    details: 'Dettagli (facoltativo)',
    alsoBlock: 'Blocca anche {{name}}',
    submit: 'Invia segnalazione',
    done: 'Grazie. Ce ne occuperemo.',
  },
  blocked: {
    title: 'Persone bloccate',
    explanation: 'Tu e queste persone non potete vedervi, connettervi o scrivervi.',
    offline: 'Nessun segnale. Le modifiche partiranno più tardi.',
    since: 'Dal {{date}}',
    pending: 'Non ancora inviato',
    empty: {
      title: 'Non hai bloccato nessuno',
      message:
        'Se qualcuno ti infastidisce, bloccalo dal suo nome, dal suo post o dalla conversazione.',
    },
    unblock: 'Sblocca',
    unblockTitle: 'Sbloccare {{name}}?',
    unblockMessage:
      'Potrete di nuovo vedervi e vedere i vostri post. Per scrivervi dovrete riconnettervi.',
  },
};
