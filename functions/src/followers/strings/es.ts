import type { FollowerStrings } from './en';

export const es: FollowerStrings = {
  formatTitle: (name) => `Sigue a ${name} en Vieira`,
  formatPushTitle: (name) => `Ánimos de ${name}`,
  formatUpdated: (age) => `actualizado ${age}`,
  privacyNote: 'Este enlace es solo para ti. No lo compartas.',
  notices: {
    preview: {
      title: 'Sigue un camino en Vieira',
      description:
        'Abre este enlace privado en tu navegador para seguir el camino y enviar ánimos.',
    },
    invalidLink: {
      title: 'Este enlace ya no es válido',
      description:
        'Comprueba que has abierto el enlace completo o pide uno nuevo a quien te lo envió.',
    },
    failure: {
      title: 'Ahora no podemos mostrar esta página',
      description:
        'El problema es nuestro y no tiene que ver con el camino. Vuelve a intentarlo en unos minutos.',
    },
  },
  statuses: {
    notStarted: {
      label: 'Aún no ha empezado',
      formatHeadline: (name, village) => `${name} saldrá de ${village}`,
    },
    walking: {
      label: 'Caminando',
      formatHeadline: (name, village) => `${name} camina cerca de ${village}`,
    },
    paused: {
      label: 'En pausa',
      formatHeadline: (name, village) => `${name} hace una pausa cerca de ${village}`,
    },
    arrived: {
      label: 'Etapa terminada por hoy',
      formatHeadline: (name, village) => `${name} está en ${village}`,
    },
    noNews: {
      label: 'A la espera de noticias',
      formatHeadline: (name, village) => `${name} estaba cerca de ${village}`,
    },
    finished: {
      label: 'Camino terminado',
      formatHeadline: (name, village) => `${name} ha llegado a ${village}`,
    },
  },
  noNews: {
    formatSince: (time) => `Sin noticias desde el ${time} (hora local).`,
    note: 'Es habitual: hay tramos largos sin cobertura y muchos peregrinos apagan el móvil para ahorrar batería.',
  },
  offRoute: {
    formatHeadline: (name) => `${name} camina fuera de la ruta principal`,
    formatNote: (village) => `El mapa muestra su último punto en la ruta, cerca de ${village}.`,
  },
  totals: {
    walked: 'Recorridos',
    remaining: 'Faltan',
    climbed: 'De subida',
    day: 'Día',
    days: 'Días',
    progress: 'Progreso en la ruta',
  },
  map: {
    formatDescription: (start, end) => `Mapa del camino de ${start} a ${end}`,
    detail: 'Acercar',
    overview: 'Todo el camino',
    improve: 'Mejorar este mapa',
  },
  form: {
    formatTitle: (name) => `Envía unas palabras a ${name}`,
    name: 'Tu nombre',
    message: 'Tu mensaje',
    send: 'Enviar ánimos',
    required: 'Rellena este campo.',
    formatTooLong: (count) => `Usa como máximo ${count} caracteres.`,
    sent: 'Mensaje enviado. Llegará en cuanto su móvil tenga cobertura.',
    walkFinished:
      'Camino terminado: ya no se pueden enviar mensajes. Los días y las fotos siguen aquí para ti.',
    rateLimited:
      'No enviado: este enlace ha alcanzado su límite diario de mensajes. Inténtalo mañana.',
    notSent: 'No se ha podido enviar tu mensaje. Comprueba la conexión e inténtalo de nuevo.',
  },
  timeline: {
    title: 'Día a día',
    formatDay: (dayNumber) => `Día ${dayNumber}`,
    formatFromTo: (start, end) => `De ${start} a ${end}`,
    formatSoFar: (distance) => `${distance} hasta ahora`,
    beforeStart: 'Antes de empezar',
    openStage: 'En camino',
    overnightStop: 'Noche en',
    places: 'Lugares',
    earlier: 'Días anteriores',
    latest: 'Volver a los últimos días',
    empty: 'Aquí aparecerán la etapa, el alojamiento y las fotos de cada día.',
    emptyFinished: 'No se registró ninguna etapa en este camino.',
  },
  photos: {
    title: 'Fotos',
    formatDescription: (date) => `Foto del ${date}`,
    formatShowAll: (count) => `Ver las ${count} fotos`,
    more: 'Más fotos',
    empty: 'No hay fotos de este día.',
    back: 'Volver al camino',
    close: 'Cerrar',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
  },
};
