import type * as en from '../en';

export const purchases: typeof en.purchases = {
  title: 'Käufe',
  subtitle: 'Einmal zahlen, immer wandern',
  unlockTitle: 'Route freischalten',
  benefits: {
    stages: 'Jede Etappe mit Profil und Wetter',
    hostels: 'Pilgerherbergen am Weg',
    offline: 'Offline-Karten und Aufzeichnung',
  },
  offer: {
    route: 'Diese Route',
    routeDetail: 'Für immer deine',
    unlimited: 'Unlimited',
    unlimitedDetail: 'Alle Kaufrouten, auch künftige',
  },
  offers: 'Angebote',
  buy: 'Für {{price}} freischalten',
  signInToBuy: 'Zum Kaufen anmelden',
  owned: 'Freigeschaltet',
  oneTime: 'Einmalige Zahlung, kein Abo.',
  freeRoutes:
    'Alle anderen Routen sind kostenlos. Was du freischaltest, gehört zu deinem Konto und bleibt auch ohne Empfang offen.',
  restore: 'Käufe wiederherstellen',
  store: {
    unavailable: {
      title: 'Der Store ist nicht verfügbar',
      message:
        'In dieser Version von Vieira sind keine Käufe möglich. Kostenlose und schon gekaufte Routen bleiben offen.',
    },
    offline: {
      title: 'Kein Empfang',
      message: 'Die Preise erscheinen, sobald du wieder online bist.',
    },
    failed: {
      title: 'Preise nicht geladen',
      message: 'Der Store hat nicht geantwortet.',
    },
  },
  outcome: {
    purchased: 'Freigeschaltet. Buen Camino!',
    restored: 'Deine Käufe sind wiederhergestellt.',
    nothingToRestore: 'Im Store gibt es keine Käufe zum Wiederherstellen.',
    cancelled: 'Der Kauf wurde abgebrochen. Nichts wurde freigeschaltet.',
    pending:
      'Die Zahlung wartet auf Freigabe. Die Route öffnet sich, sobald der Store sie bestätigt.',
    failed:
      'Die Zahlung ist fehlgeschlagen. Prüfe deine Zahlungsart im Store und versuche es erneut.',
    refunded: 'Dieser Kauf wurde erstattet und schaltet nichts mehr frei.',
    invalidReceipt: 'Der Store kennt diesen Kauf nicht.',
    receiptInUse:
      'Dieser Kauf gehört zu einem anderen Vieira-Konto. Melde dich damit an, um ihn zu nutzen.',
    unverified:
      'Dein Kauf ist sicher, aber noch nicht bestätigt. Wir versuchen es erneut, wenn du Vieira wieder öffnest.',
    storeUnavailable: 'Der Store ist nicht verfügbar.',
  },
};
