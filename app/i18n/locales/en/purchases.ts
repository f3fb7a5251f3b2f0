export const purchases = {
  title: 'Purchases',
  subtitle: 'Pay once, walk for ever',
  unlockTitle: 'Unlock this route',
  benefits: {
    stages: 'Every stage with its profile and forecast',
    hostels: 'Pilgrim hostels along the way',
    offline: 'Offline maps and recording',
  },
  offer: {
    route: 'This route',
    routeDetail: 'Yours to keep',
    unlimited: 'Unlimited',
    unlimitedDetail: 'Every paid route, now and later',
  },
  offers: 'Offers',
  buy: 'Unlock for {{price}}',
  signInToBuy: 'Sign in to buy',
  owned: 'Unlocked',
  oneTime: 'One payment, no subscription.',
  freeRoutes:
    'All other routes are free. What you unlock belongs to your account and stays open without signal.',
  restore: 'Restore purchases',
  store: {
    unavailable: {
      title: 'The store is unavailable',
      message:
        'Buying is not possible in this version of Vieira. Free routes and those you already own stay open.',
    },
    offline: {
      title: 'No signal',
      message: 'Prices will appear when you are back online.',
    },
    failed: {
      title: 'Prices did not load',
      message: 'The store did not answer.',
    },
  },
  outcome: {
    purchased: 'Unlocked. Buen Camino!',
    restored: 'Your purchases are restored.',
    nothingToRestore: 'The store has no purchases to restore for you.',
    cancelled: 'The purchase was cancelled. Nothing was unlocked.',
    pending: 'The payment is waiting for approval. The route opens once the store confirms it.',
    failed: 'The payment did not go through. Check your payment method in the store and try again.',
    refunded: 'This purchase was refunded, so it no longer unlocks anything.',
    invalidReceipt: 'The store does not recognise this purchase.',
    receiptInUse:
      'This purchase belongs to another Vieira account. Sign in with that account to use it.',
    unverified:
      'Your purchase is safe, but we could not confirm it yet. We will try again the next time you open Vieira.',
    storeUnavailable: 'The store is unavailable.',
  },
};
