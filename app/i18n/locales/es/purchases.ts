import type * as en from '../en';

export const purchases: typeof en.purchases = {
  title: 'Compras',
  subtitle: 'Paga una vez, camina siempre',
  unlockTitle: 'Desbloquea esta ruta',
  benefits: {
    stages: 'Cada etapa con su perfil y el tiempo',
    hostels: 'Albergues de peregrinos en el camino',
    offline: 'Mapas sin conexión y registro GPS',
  },
  offer: {
    route: 'Esta ruta',
    routeDetail: 'Tuya para siempre',
    unlimited: 'Unlimited',
    unlimitedDetail: 'Todas las rutas de pago, actuales y futuras',
  },
  offers: 'Ofertas',
  buy: 'Desbloquear por {{price}}',
  signInToBuy: 'Inicia sesión para comprar',
  owned: 'Desbloqueado',
  oneTime: 'Un solo pago, sin suscripción.',
  freeRoutes:
    'Las demás rutas son gratuitas. Lo que desbloqueas queda en tu cuenta y funciona sin cobertura.',
  restore: 'Restaurar compras',
  store: {
    unavailable: {
      title: 'La tienda no está disponible',
      message:
        'No se puede comprar en esta versión de Vieira. Las rutas gratuitas y las que ya tienes siguen abiertas.',
    },
    offline: {
      title: 'Sin cobertura',
      message: 'Los precios aparecerán cuando vuelvas a tener conexión.',
    },
    failed: {
      title: 'No se cargaron los precios',
      message: 'La tienda no ha respondido.',
    },
  },
  outcome: {
    purchased: 'Desbloqueado. ¡Buen Camino!',
    restored: 'Tus compras se han restaurado.',
    nothingToRestore: 'La tienda no tiene compras tuyas que restaurar.',
    cancelled: 'La compra se canceló. No se ha desbloqueado nada.',
    pending:
      'El pago está pendiente de aprobación. La ruta se abrirá cuando la tienda lo confirme.',
    failed:
      'El pago no se ha realizado. Revisa tu forma de pago en la tienda e inténtalo de nuevo.',
    refunded: 'Esta compra se reembolsó, así que ya no desbloquea nada.',
    invalidReceipt: 'La tienda no reconoce esta compra.',
    receiptInUse:
      'Esta compra pertenece a otra cuenta de Vieira. Inicia sesión con ella para usarla.',
    unverified:
      'Tu compra está a salvo, pero aún no hemos podido confirmarla. Lo intentaremos cuando vuelvas a abrir Vieira.',
    storeUnavailable: 'La tienda no está disponible.',
  },
};
