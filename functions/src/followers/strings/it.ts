import type { FollowerStrings } from './en';

export const it: FollowerStrings = {
  formatTitle: (name) => `Segui ${name} su Vieira`,
  formatPushTitle: (name) => `Un incoraggiamento da ${name}`,
  formatUpdated: (age) => `aggiornato ${age}`,
  privacyNote: 'Questo link è solo per te. Non condividerlo.',
  notices: {
    preview: {
      title: 'Segui un cammino su Vieira',
      description:
        'Apri questo link privato nel browser per seguire il cammino e inviare un incoraggiamento.',
    },
    invalidLink: {
      title: 'Questo link non è più valido',
      description:
        'Controlla di aver aperto il link completo o chiedine uno nuovo a chi te l’ha inviato.',
    },
    failure: {
      title: 'Al momento non possiamo mostrare questa pagina',
      description: 'Il problema è nostro e non riguarda il cammino. Riprova tra qualche minuto.',
    },
  },
  statuses: {
    notStarted: {
      label: 'Non ancora iniziato',
      formatHeadline: (name, village) => `${name} partirà da ${village}`,
    },
    walking: {
      label: 'In cammino',
      formatHeadline: (name, village) => `${name} cammina vicino a ${village}`,
    },
    paused: {
      label: 'In pausa',
      formatHeadline: (name, village) => `${name} fa una pausa vicino a ${village}`,
    },
    arrived: {
      label: 'Tappa conclusa per oggi',
      formatHeadline: (name, village) => `${name} è a ${village}`,
    },
    noNews: {
      label: 'In attesa di notizie',
      formatHeadline: (name, village) => `${name} era vicino a ${village}`,
    },
    finished: {
      label: 'Cammino concluso',
      formatHeadline: (name, village) => `${name} ha raggiunto ${village}`,
    },
  },
  noNews: {
    formatSince: (time) => `Ultime notizie: ${time} (ora locale).`,
    note: 'Capita spesso: lunghi tratti sono senza campo e molti pellegrini spengono il telefono per risparmiare batteria.',
  },
  offRoute: {
    formatHeadline: (name) => `${name} cammina fuori dal percorso principale`,
    formatNote: (village) => `La mappa mostra l’ultimo punto sul percorso, vicino a ${village}.`,
  },
  totals: {
    walked: 'Percorsi',
    remaining: 'Mancano',
    climbed: 'Di salita',
    day: 'Giorno',
    days: 'Giorni',
    progress: 'Avanzamento sul percorso',
  },
  map: {
    formatDescription: (start, end) => `Mappa del cammino da ${start} a ${end}`,
    detail: 'Ingrandisci',
    overview: 'Tutto il cammino',
    improve: 'Migliora questa mappa',
  },
  form: {
    formatTitle: (name) => `Scrivi due parole a ${name}`,
    name: 'Il tuo nome',
    message: 'Il tuo messaggio',
    send: 'Invia incoraggiamento',
    required: 'Compila questo campo.',
    formatTooLong: (count) => `Usa al massimo ${count} caratteri.`,
    sent: 'Messaggio inviato. Arriverà appena il suo telefono avrà campo.',
    walkFinished:
      'Cammino concluso: non si possono più inviare messaggi. I giorni e le foto restano qui per te.',
    rateLimited:
      'Non inviato: questo link ha raggiunto il limite giornaliero di messaggi. Riprova domani.',
    notSent: 'Non è stato possibile inviare il messaggio. Controlla la connessione e riprova.',
  },
  timeline: {
    title: 'Giorno per giorno',
    formatDay: (dayNumber) => `Giorno ${dayNumber}`,
    formatFromTo: (start, end) => `Da ${start} a ${end}`,
    formatSoFar: (distance) => `${distance} finora`,
    beforeStart: 'Prima della partenza',
    openStage: 'Per strada',
    overnightStop: 'Pernottamento',
    places: 'Luoghi',
    earlier: 'Giorni precedenti',
    latest: 'Torna agli ultimi giorni',
    empty: 'Qui appariranno la tappa, il pernottamento e le foto di ogni giorno.',
    emptyFinished: 'In questo cammino non è stata registrata nessuna tappa.',
  },
  photos: {
    title: 'Foto',
    formatDescription: (date) => `Foto di ${date}`,
    formatShowAll: (count) => `Tutte le ${count} foto`,
    more: 'Altre foto',
    empty: 'Non ci sono foto di questo giorno.',
    back: 'Torna al cammino',
    close: 'Chiudi',
    previous: 'Foto precedente',
    next: 'Foto successiva',
  },
};
