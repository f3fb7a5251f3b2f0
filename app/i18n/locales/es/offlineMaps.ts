import type * as en from '../en';

export const offlineMaps: typeof en.offlineMaps = {
  title: 'Mapas sin conexión',
  subtitle: 'Funcionan sin cobertura',
  downloadMaps: 'Descargar mapas',
  viewDownloads: 'Ver descargas',
  estimatedSize: 'Unos {{size}}',
  storage: 'En este móvil · {{percent}} % del límite de mapas',
  empty: {
    title: 'Llévate el mapa',
    message:
      'En el monte se pierde la cobertura. Descarga tu ruta con wifi y tendrás el mapa cuando lo necesites.',
  },
  sheet: {
    wholeRoute: 'Ruta completa',
    section: 'Un tramo',
    explanation:
      'Cubre el camino y 2 km a cada lado. Las etapas y los albergues ya funcionan sin cobertura.',
    from: 'Desde {{name}}',
    to: 'Hasta {{name}}',
    fromTitle: 'Inicio del tramo',
    toTitle: 'Final del tramo',
    download: 'Descargar',
    downloadLater: 'Descargar más tarde',
    offline: 'Sin cobertura. La descarga podrá empezar cuando tengas wifi.',
  },
  mobileData: {
    question: 'Estás usando datos móviles y los mapas ocupan mucho. ¿Descargar de todos modos?',
    allow: 'Usar datos móviles',
    wait: 'Esperar al wifi',
  },
  refusal: {
    alreadyRequested: 'Estas etapas ya están en tus descargas.',
    tilePackLimit:
      'Son más mapas de los que caben en un móvil. Elige un tramo más corto o elimina otra descarga.',
  },
  status: {
    queued: 'En cola',
    downloading: 'Descargando',
    ready: 'Listo',
    failed: 'Ha fallado',
  },
  waitingFor: {
    signal: 'Esperando cobertura',
    wifi: 'Esperando wifi',
  },
  region: {
    progress: '{{percent}} % de unos {{size}}',
    progressLabel: 'Progreso de la descarga',
    failure: 'La descarga se ha detenido. Comprueba la cobertura y el espacio libre del móvil.',
    unknownRoute: 'Tu ruta',
  },
  deletion: {
    label: 'Eliminar mapa: {{name}}',
    title: '¿Eliminar este mapa?',
    message:
      'Necesitarás cobertura para volver a verlo. Las etapas que formen parte de otra descarga seguirán en tu móvil.',
    confirm: 'Eliminar mapa',
  },
  cancellation: {
    label: 'Detener descarga: {{name}}',
    title: '¿Detener esta descarga?',
    message: 'Lo descargado hasta ahora se borrará de tu móvil.',
    confirm: 'Detener descarga',
  },
  outdated: {
    title: 'La ruta ha cambiado',
    message:
      'Editaste esta ruta después de la descarga, así que puede faltar el mapa de algunos tramos.',
    action: 'Actualizar mapas',
  },
};
