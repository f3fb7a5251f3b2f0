import type * as en from '../en';

export const purchases: typeof en.purchases = {
  title: 'Acquisti',
  subtitle: 'Paghi una volta, cammini per sempre',
  unlockTitle: 'Sblocca questo percorso',
  benefits: {
    stages: 'Ogni tappa con profilo e meteo',
    hostels: 'Ostelli per pellegrini lungo la via',
    offline: 'Mappe offline e registrazione GPS',
  },
  offer: {
    route: 'Questo percorso',
    routeDetail: 'Tuo per sempre',
    unlimited: 'Unlimited',
    unlimitedDetail: 'Tutti i percorsi a pagamento, anche futuri',
  },
  offers: 'Offerte',
  buy: 'Sblocca a {{price}}',
  signInToBuy: 'Accedi per acquistare',
  owned: 'Sbloccato',
  oneTime: 'Un solo pagamento, nessun abbonamento.',
  freeRoutes:
    'Tutti gli altri percorsi sono gratuiti. Ciò che sblocchi resta nel tuo account e funziona senza segnale.',
  restore: 'Ripristina acquisti',
  store: {
    unavailable: {
      title: 'Lo store non è disponibile',
      message:
        'In questa versione di Vieira non si può acquistare. I percorsi gratuiti e quelli che hai già restano aperti.',
    },
    offline: {
      title: 'Nessun segnale',
      message: 'I prezzi compariranno quando tornerai online.',
    },
    failed: {
      title: 'Prezzi non caricati',
      message: 'Lo store non ha risposto.',
    },
  },
  outcome: {
    purchased: 'Sbloccato. Buen Camino!',
    restored: 'I tuoi acquisti sono stati ripristinati.',
    nothingToRestore: 'Lo store non ha acquisti da ripristinare per te.',
    cancelled: 'L’acquisto è stato annullato. Non è stato sbloccato nulla.',
    pending:
      'Il pagamento attende l’approvazione. Il percorso si aprirà quando lo store lo conferma.',
    failed: 'Il pagamento non è riuscito. Controlla il metodo di pagamento nello store e riprova.',
    refunded: 'Questo acquisto è stato rimborsato, quindi non sblocca più nulla.',
    invalidReceipt: 'Lo store non riconosce questo acquisto.',
    receiptInUse:
      'Questo acquisto appartiene a un altro account Vieira. Accedi con quello per usarlo.',
    unverified:
      'Il tuo acquisto è al sicuro, ma non abbiamo ancora potuto confermarlo. Riproveremo quando riapri Vieira.',
    storeUnavailable: 'Lo store non è disponibile.',
  },
};
