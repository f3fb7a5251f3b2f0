import type * as en from '../en';

export const followers: typeof en.followers = {
  notifications: {
    channel: 'Messaggi',
    title: 'Le notifiche sono disattivate',
    message: 'I messaggi arrivano comunque, ma il telefono non ti avviserà.',
    enable: 'Attiva le notifiche',
  },
  title: 'Chi ti segue',
  offline: 'Nessun segnale. Per creare un link serve una connessione.',
  empty: {
    title: 'Porta con te i tuoi cari',
    message: 'Dai a ogni persona un link privato al tuo cammino. Non servono app né account.',
  },
  summary: {
    followers_one: '{{count}} persona può seguirti',
    followers_other: '{{count}} persone possono seguirti',
    open: 'Ogni link è privato e puoi revocarlo.',
    finished:
      'Il tuo cammino è concluso. I link lo mostrano ancora, ma non accettano nuovi messaggi.',
  },
  invite: {
    opened: 'Aperto {{age}}',
    notOpened: 'Non ancora aperto',
    messages_one: '{{count}} messaggio',
    messages_other: '{{count}} messaggi',
    revoked: 'Revocato',
    revocationPending: 'Revoca in attesa',
    revocationFailed: 'Revoca non riuscita',
    stillWorks: 'Per ora questo link funziona ancora',
    remove: 'Rimuovi dall’elenco',
  },
  create: {
    action: 'Invita qualcuno',
    subtitle: 'Un link per ogni persona',
    label: 'Per chi è?',
    placeholder: 'Per esempio, Mamma',
    hint: 'Solo tu vedi questo nome.',
    submit: 'Crea link',
  },
  refusal: {
    walkNotFound: 'Questo cammino non è ancora stato caricato. Riprova tra poco.',
    inviteRevoked: 'Questo link è stato revocato. Creane uno nuovo.',
    tooManyInvites: 'Questo cammino ha già il numero massimo di link. Revocane prima uno.',
  },
  link: {
    title: 'Link per {{label}}',
    subtitle: 'Chiunque lo abbia può seguire questo cammino.',
    shownOnce: 'Invialo ora: viene mostrato una sola volta. Se va perso, puoi sostituirlo.',
    share: 'Condividi link',
    copy: 'Copia link',
    shareText: 'Segui il mio cammino con questo link privato: {{url}}',
  },
  replace: {
    action: 'Sostituisci link',
    subtitle: 'Ottieni un nuovo link da inviare',
    title: 'Sostituire il link per {{label}}?',
    message:
      'Il vecchio link smetterà di funzionare, quindi invia quello nuovo. I messaggi restano a te.',
  },
  revoke: {
    action: 'Revoca link',
    subtitle: 'Questa persona non potrà più seguirti',
    title: 'Revocare il link per {{label}}?',
    message:
      'Non vedrà più il tuo cammino né le tue foto e non potrà scriverti. I messaggi restano a te.',
    offline: 'Nessun segnale. Il link funzionerà finché il telefono non avrà di nuovo campo.',
  },
  visibility: {
    shared: 'Chi ti segue vede',
    position: 'Il tuo nome e dove sei sul percorso, arrotondato a 500 m',
    stages: 'La distanza che percorri e dove dormi',
    photos: 'Le foto e i luoghi che aggiungi a questo cammino',
    private: 'Non vede mai',
    track: 'La tua posizione esatta o la traccia GPS',
    journal: 'Il tuo diario, i timbri o le note sui luoghi',
    others: 'Le altre persone che ti seguono o i loro messaggi',
  },
  messages: {
    new: 'Nuovo',
    emptyTitle: 'Ancora nessun messaggio',
    emptyMessage: 'Qui restano le parole di chi segue questo cammino.',
    invite: 'Invita a seguirti',
    awaitingSignal: 'Il nuovo messaggio apparirà appena avrai campo.',
    delete: 'Elimina il messaggio di {{name}}',
    deleteTitle: 'Eliminare questo messaggio?',
    deleteMessage: 'Il messaggio di {{name}} sarà eliminato per sempre dal tuo diario.',
    finishedTitle: 'Nessun messaggio',
    finishedMessage: 'Questo cammino non ha messaggi da chi ti segue.',
  },
};
