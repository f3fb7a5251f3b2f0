import type * as en from '../en';

export const trail: typeof en.trail = {
  subtitle: {
    default: 'Pellegrini sul tuo cammino',
    visible: '{{route}} · sei visibile',
    hidden: '{{route}} · non sei visibile',
  },
  sections: {
    people: 'Persone',
    board: 'Bacheca',
    messages: 'Messaggi',
  },
  guest: {
    title: 'Incontra i pellegrini intorno a te',
    message:
      'Accedi per vedere chi è più avanti, leggere i consigli dal cammino e restare in contatto con chi incontri.',
  },
  intro: {
    title: 'Vuoi che gli altri pellegrini ti vedano?',
    preview: 'Nessuno ti vede finché non lo decidi tu. Ecco tutto ciò che vedrebbero:',
    position: {
      title: 'Mai la tua posizione esatta',
      message: 'Solo il paese più vicino e il tuo punto sul percorso, arrotondato a 500 m.',
    },
    audience: {
      title: 'Solo i pellegrini sul tuo percorso',
      message: 'Sparisci 12 ore dopo il tuo ultimo passo.',
    },
    control: {
      title: 'Nasconditi quando vuoi',
      message: 'Potrai comunque vedere gli altri e usare la bacheca.',
    },
    decline: 'Resta invisibile',
  },
  visibility: {
    show: 'Mostrami agli altri pellegrini',
    detail: 'Il tuo nome e la posizione, arrotondata a 500 m',
    hidden: 'Gli altri pellegrini non ti vedono.',
    stale: 'La tua posizione è stata aggiornata {{age}}. Gli altri ti rivedranno quando riparti.',
  },
  location: {
    noWalk: {
      title: 'Tutto inizia con il tuo cammino',
      message: 'Inizia un cammino per vedere i pellegrini e i post intorno a te.',
    },
    customRoute: {
      title: 'Un percorso tutto tuo',
      message:
        'I tuoi percorsi sono privati, quindi non hanno elenco di pellegrini né bacheca. I messaggi funzionano comunque.',
    },
    noPosition: {
      title: 'In attesa della tua posizione',
      message: 'Inizia la tappa di oggi per vedere i pellegrini vicini e scrivere in bacheca.',
    },
    farFromRoute: {
      title: 'Sei fuori dal percorso',
      message:
        'Avvicinati a meno di {{distance}} dal percorso per vedere i pellegrini e usare la bacheca. Fino ad allora nessuno ti vede.',
    },
  },
  status: {
    offlineTitle: 'Qui non c’è campo',
    offlineMessage: 'Si caricherà appena torna il segnale.',
    failedTitle: 'Caricamento non riuscito',
    pausedMessage: 'Riprendi il cammino per vedere cosa c’è intorno a te.',
    offlineAge: 'Nessun segnale. Aggiornato {{age}}.',
    failedAge: 'Impossibile aggiornare. Aggiornato {{age}}.',
  },
  people: {
    ahead: 'Più avanti',
    behind: 'Più indietro',
    village: 'Nel prossimo paese',
    count_one: '{{count}} pellegrino',
    count_other: '{{count}} pellegrini',
    minimumCount: '{{minimum}}+ pellegrini',
    empty: {
      ahead: 'Nessuno sul sentiero nei prossimi {{distance}}.',
      behind: 'Nessuno sul sentiero nei {{distance}} dietro di te.',
      village: 'Ancora nessuno a {{village}}. È a {{distance}} da te.',
      farVillage: 'La prossima fine tappa è {{village}}, tra {{distance}}.',
      routeEnd: 'Hai raggiunto la fine del percorso.',
    },
    nobody: {
      title: 'Un tratto tranquillo',
      message: 'Al momento nessuno qui vicino condivide la posizione. Chi lo farà comparirà qui.',
    },
    showMore: 'Mostra altri',
    connected: 'Contatto',
  },
  strip: {
    you: 'Tu',
    summary:
      'Pellegrini sul percorso: {{ahead}} più avanti, {{behind}} più indietro, {{village}} nel prossimo paese',
  },
  board: {
    title: 'Intorno a te',
    range: 'Entro {{distance}}',
    write: 'Scrivi un post',
    older: 'Mostra i post precedenti',
    empty: {
      title: 'La bacheca è ancora vuota',
      message:
        'Un bar aperto, una fontana a secco, programmi per cena? Dillo ai pellegrini vicini.',
    },
  },
  post: {
    timeLeft: 'Ancora {{duration}}',
    own: 'Il tuo post',
    options: 'Opzioni per il post di {{name}}',
    sending: 'Pubblicazione in corso',
    failed: 'Non pubblicato',
    delete: 'Elimina post',
    deleteTitle: 'Eliminare questo post?',
    deleteMessage:
      'Sparirà dalla bacheca e dalla mappa per tutti. Se già pubblicato, conta comunque tra i tuoi {{limit}} post al giorno.',
    sheetTitle: 'Dalla bacheca',
  },
  refusal: {
    rateLimited: 'Puoi pubblicare {{limit}} post in 24 ore. Riprova più tardi.',
    abusiveText: 'Per favore, evita le parole offensive.',
    notOnRoute: 'Il cammino di questo post non è più disponibile.',
    outdated: 'L’hai scritto più di 48 ore fa. Se è ancora valido, scrivi un nuovo post.',
  },
  composer: {
    title: 'Nuovo post',
    placeholder: 'Cosa dovrebbero sapere gli altri pellegrini?',
    privacy:
      'I pellegrini entro {{distance}} lo vedranno per 48 ore, con il tuo nome e la posizione approssimativa.',
    submit: 'Pubblica in bacheca',
    sending: 'Il tuo post sta arrivando in bacheca',
    queued: 'Salvato. Sarà pubblicato quando torna il segnale.',
  },
  rules: {
    title: 'Regole della comunità',
    subtitle: 'Prima del tuo primo post',
    kind: {
      title: 'Sii gentile',
      message: 'Niente insulti, odio, minacce o contenuti sessuali.',
    },
    privacy: {
      title: 'Proteggi gli altri',
      message: 'Non rivelare dove dorme qualcuno, né i suoi dati.',
    },
    useful: {
      title: 'Scrivi cose utili',
      message: 'Niente pubblicità o spam.',
    },
    enforcement:
      'Esaminiamo ogni segnalazione. I post che violano queste regole vengono rimossi e gli autori possono essere sospesi.',
    accept: 'Accetto',
  },
};
