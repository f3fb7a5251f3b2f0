import type * as en from '../en';

export const walk: typeof en.walk = {
  access: {
    undetermined: {
      title: 'Vieira ha bisogno della tua posizione',
      message: 'Ora il telefono te lo chiederà. Scegli la posizione esatta, mentre usi l’app.',
    },
    denied: {
      title: 'La posizione non è consentita',
      message:
        'Vieira non può sapere dove sei. Nelle Impostazioni, consenti la posizione mentre usi l’app.',
    },
    approximate: {
      title: 'La posizione esatta è disattivata',
      message:
        'Una posizione approssimativa può sbagliare di chilometri. Nelle Impostazioni, attiva la posizione esatta per Vieira.',
    },
    servicesOff: {
      title: 'La localizzazione è disattivata',
      message:
        'La localizzazione è spenta su tutto il telefono. Attivala nelle Impostazioni e torna qui.',
    },
    continue: 'Continua',
    notNow: 'Non ora',
    noFix: 'Posizione non trovata. Riprova a cielo aperto.',
  },
  disclosure: {
    recording: {
      title: 'Registra a schermo spento',
      message:
        'Vieira raccoglie la tua posizione per registrare la tappa, anche in background. Si ferma quando metti in pausa o termini la tappa.',
    },
    followers: {
      title: 'La tua traccia è privata',
      message:
        'Viene salvata nel tuo account. Chi inviti vede i tuoi progressi, i pernottamenti e le foto.',
    },
    trail: {
      title: 'Nascosto agli altri pellegrini',
      message:
        'Vedono la tua posizione, arrotondata a 500 m, solo se lo attivi o pubblichi un avviso.',
    },
    position: {
      title: 'Mostra dove sei',
      message:
        'Vieira rileva la tua posizione mentre questa schermata è aperta. Non viene registrato nulla.',
    },
  },
  notification: {
    title: 'Registrazione della tappa',
    body: 'Apri Vieira per metterla in pausa o terminarla.',
  },
  start: {
    title: 'Inizia il cammino',
    from: 'Partenza · km {{km}}',
    to: 'Arrivo · km {{km}}',
    popular: 'Partenze più scelte',
    chooseStart: 'Da dove parti?',
    chooseEnd: 'Dove arrivi?',
    search: 'Cerca città e paesi',
    noMatch: 'Nessuna località di questo tratto ha questo nome.',
    yourStages: 'Le tue tappe',
    stagesDetail: 'Fermati ogni giorno dove vuoi',
    now: 'Parti ora',
    later: 'Per dopo',
    saved: 'Salvato nel diario come cammino in programma',
    signInTitle: 'Accedi per camminare',
    signInMessage: 'Le tue tappe vengono salvate nel tuo account.',
    dailyAverage: 'Al giorno',
    compostela: {
      eligible: 'Basta per la Compostela, che richiede 100 km a piedi.',
      tooShort: 'La Compostela richiede almeno 100 km a piedi.',
    },
  },
  switchWalk: {
    title: 'Mettere in pausa l’altro cammino?',
    message:
      'Stai già camminando da {{from}} a {{to}}. Quel cammino conserva tutto e puoi riprenderlo dal diario.',
    confirm: 'Metti in pausa e parti',
  },
  phase: {
    planned: 'In programma',
    recording: 'In registrazione',
    notRecording: 'Non registra',
    paused: 'In pausa',
    betweenStages: 'Tra due tappe',
  },
  stats: {
    distance: 'Distanza',
    time: 'Tempo',
    pace: 'min / km',
    ascent: 'Salita',
  },
  distanceTo: '{{distance}} a {{place}}',
  distanceFrom: 'A {{distance}} da {{place}}',
  active: {
    map: 'Mappa della tappa di oggi',
    minimize: 'Riduci',
    recenter: 'Centra la mappa',
    firstStage: 'Prima tappa',
    nextStage: 'Prossima tappa',
    about: 'circa {{time}}',
    arrived: 'Sei a {{place}}',
    water: 'Acqua {{distance}}',
    food: 'Cibo {{distance}}',
    following_one: '{{count}} ti segue',
    following_other: '{{count}} ti seguono',
    invite: 'Invita',
    addPhoto: 'Foto',
    stamp: 'Timbro',
    post: 'Pubblica',
    pause: 'Pausa',
    resume: 'Riprendi',
    startStage: 'Inizia la tappa di oggi',
    openJournal: 'Apri il diario',
    stageGuide: 'Guida della tappa e meteo',
    pauseWalk: 'Metti in pausa il cammino',
    pauseWalkDetail: 'Per una sosta lunga, fino alla prossima tappa',
    here: 'qui',
  },
  notice: {
    noSignal:
      'Nessun segnale GPS utile da due minuti. La registrazione riprende da sola a cielo aperto.',
    task: 'Il telefono non ha avviato il GPS.',
    storage: 'Il telefono è pieno. Libera spazio per continuare a registrare.',
    offRouteTitle: 'Sei fuori percorso',
    offRoute: 'Il cammino è a {{distance}}. Controlla la mappa e cerca l’ultima freccia.',
    otherPhoneTitle: 'C’è una tappa aperta su un altro telefono',
    otherPhone:
      'Terminala lì per conservare i suoi {{distance}}. Qui puoi iniziarne un’altra quando vuoi.',
    offline: 'Nessun segnale. Il cammino è salvato sul telefono e verrà caricato più tardi.',
    overdueTitle: 'La tappa del {{date}} è ancora aperta',
    overdue: 'Concludila prima di partire, così oggi avrà la sua tappa.',
  },
  hostels: {
    next: 'Prossimo ostello',
    title: 'Ostelli vicini',
    subtitle: 'Sono esclusi quelli che oggi risultano chiusi.',
    here: 'Qui',
  },
  emergency: {
    title: 'Emergenza',
    subtitle: 'Il 112 è gratuito e usa qualsiasi rete disponibile.',
    call: 'Chiama il 112',
    readOut: 'Leggi questo all’operatore',
    measured: 'Rilevata {{age}}',
    copy: 'Copia la mia posizione',
    locate: 'Trova la mia posizione',
    unknown:
      'La tua posizione non è ancora nota. Di’ all’operatore il percorso e l’ultimo paese attraversato.',
  },
  endStage: {
    action: 'Termina tappa',
    title: 'Dove dormi?',
    save: 'Salva la tappa',
    finishes: 'Questa è la tua meta. Terminando la tappa concludi il cammino.',
    saveAndFinish: 'Salva e concludi',
    saveWithoutFinishing: 'Salva senza concludere',
  },
  overnight: {
    label: 'Pernottamento',
    placeholder: 'Paese, ostello o altro luogo',
    showAll: 'Mostra tutti i {{count}} luoghi',
    editTitle: 'Dove hai dormito?',
  },
  discard: {
    action: 'Scarta questa tappa',
    title: 'Scartare questa tappa?',
    message:
      'La traccia e i suoi {{distance}} andranno persi. Foto, timbri e tappe precedenti restano.',
  },
  finish: {
    action: 'Concludi il cammino',
    title: 'Concludere questo cammino?',
    message:
      'Tutto ciò che hai percorso resta. Non potrai aggiungere tappe e chi ti segue non potrà più inviare messaggi.',
    doneTitle: 'Questo cammino è concluso',
    doneMessage: 'Ogni tappa, foto e messaggio è nel tuo diario.',
    openRecap: 'Guarda il riepilogo',
  },
  summary: {
    title: 'Tappa completata',
    map: 'Mappa della traccia registrata',
    noTrack: 'In questa tappa non è stata registrata alcuna traccia.',
    write: 'Scrivi',
  },
  progress: {
    label: 'Avanzamento dell’intero cammino',
    walked: '{{distance}} percorsi',
  },
  health: {
    saving: 'Salvataggio in {{name}}…',
    saved: 'Salvata in {{name}}',
    notSaved: 'Non salvata in {{name}}',
    failed: 'La tappa è al sicuro nel tuo diario.',
    denied: 'Consenti a Vieira di scrivere gli allenamenti, poi riprova.',
    partial: 'Consenti tutti e tre: allenamenti, distanza e percorsi.',
    unavailable: '{{name}} manca su questo telefono o va aggiornato.',
  },
  bar: {
    open: 'Apri il cammino: {{title}}, {{detail}}',
    walkingTo: 'Verso {{place}}',
  },
  existing: {
    title: 'Hai già un cammino su questo percorso',
    continue: 'Continua il cammino',
    startNew: 'Inizia un altro cammino',
    confirmTitle: 'Iniziare un altro cammino?',
    confirmMessage:
      'I link per seguirti, il diario e i timbri restano nell’altro cammino. Chi ti segue vedrà quello nuovo solo con un nuovo invito.',
    confirm: 'Prepara un nuovo cammino',
  },
};
