import type * as en from '../en';

export const walk: typeof en.walk = {
  access: {
    undetermined: {
      title: 'Vieira necesita tu ubicación',
      message:
        'Tu móvil te lo preguntará ahora. Elige la ubicación precisa, mientras se usa la app.',
    },
    denied: {
      title: 'La ubicación no está permitida',
      message:
        'Vieira no puede saber dónde estás. En Ajustes, permite la ubicación mientras se usa la app.',
    },
    approximate: {
      title: 'La ubicación precisa está desactivada',
      message:
        'Una ubicación aproximada puede desviarse kilómetros. En Ajustes, activa la ubicación precisa para Vieira.',
    },
    servicesOff: {
      title: 'La ubicación está desactivada',
      message: 'La ubicación está desactivada en todo el móvil. Actívala en Ajustes y vuelve.',
    },
    continue: 'Continuar',
    notNow: 'Ahora no',
    noFix: 'No se ha encontrado tu posición. Inténtalo a cielo abierto.',
  },
  disclosure: {
    recording: {
      title: 'Graba con la pantalla apagada',
      message:
        'Vieira recoge tu ubicación para grabar la etapa, también en segundo plano. Se detiene cuando pausas o terminas la etapa.',
    },
    followers: {
      title: 'Tu recorrido es privado',
      message:
        'Se guarda en tu cuenta. Las personas que invites ven tu avance, dónde duermes y tus fotos.',
    },
    trail: {
      title: 'Oculto para otros peregrinos',
      message: 'Solo ven tu posición, redondeada a 500 m, si lo activas o publicas un aviso.',
    },
    position: {
      title: 'Muestra dónde estás',
      message: 'Vieira consulta tu posición mientras esta pantalla está abierta. No se graba nada.',
    },
  },
  notification: {
    title: 'Grabando tu etapa',
    body: 'Abre Vieira para pausarla o terminarla.',
  },
  start: {
    title: 'Empezar el camino',
    from: 'Salida · km {{km}}',
    to: 'Llegada · km {{km}}',
    popular: 'Salidas habituales',
    chooseStart: '¿Dónde empiezas?',
    chooseEnd: '¿Dónde terminas?',
    search: 'Buscar pueblos y ciudades',
    noMatch: 'Ningún lugar de este tramo se llama así.',
    yourStages: 'Tus etapas',
    stagesDetail: 'Termina cada día donde quieras',
    now: 'Empezar ya',
    later: 'Para luego',
    saved: 'Guardado en tu diario como camino previsto',
    signInTitle: 'Inicia sesión para caminar',
    signInMessage: 'Tus etapas se guardan en tu cuenta.',
    dailyAverage: 'Al día',
    compostela: {
      eligible: 'Suficiente para la Compostela, que pide 100 km a pie.',
      tooShort: 'La Compostela pide al menos 100 km a pie.',
    },
  },
  switchWalk: {
    title: '¿Pausar tu otro camino?',
    message:
      'Ya estás caminando de {{from}} a {{to}}. Ese camino lo conserva todo y puedes reanudarlo desde tu diario.',
    confirm: 'Pausarlo y empezar',
  },
  phase: {
    planned: 'Previsto',
    recording: 'Grabando',
    notRecording: 'Sin grabar',
    paused: 'En pausa',
    betweenStages: 'Entre etapas',
  },
  stats: {
    distance: 'Distancia',
    time: 'Tiempo',
    pace: 'min / km',
    ascent: 'Subida',
  },
  distanceTo: '{{distance}} hasta {{place}}',
  distanceFrom: 'A {{distance}} de {{place}}',
  active: {
    map: 'Mapa de la etapa de hoy',
    minimize: 'Minimizar',
    recenter: 'Centrar el mapa',
    firstStage: 'Primera etapa',
    nextStage: 'Próxima etapa',
    about: 'aprox. {{time}}',
    arrived: 'Has llegado a {{place}}',
    water: 'Agua {{distance}}',
    food: 'Comida {{distance}}',
    following_one: '{{count}} seguidor',
    following_other: '{{count}} seguidores',
    invite: 'Invitar',
    addPhoto: 'Añadir foto',
    stamp: 'Sello',
    post: 'Publicar',
    pause: 'Pausar',
    resume: 'Reanudar',
    startStage: 'Empezar la etapa de hoy',
    openJournal: 'Abrir diario',
    stageGuide: 'Guía de la etapa y tiempo',
    pauseWalk: 'Pausar el camino',
    pauseWalkDetail: 'Para un descanso largo, hasta tu próxima etapa',
    here: 'aquí',
  },
  notice: {
    noSignal:
      'Sin señal GPS útil desde hace dos minutos. La grabación seguirá sola a cielo abierto.',
    task: 'Tu móvil no ha iniciado el GPS.',
    storage: 'Tu móvil está lleno. Libera espacio para seguir grabando.',
    offRouteTitle: 'Estás fuera de la ruta',
    offRoute: 'El camino está a {{distance}}. Mira el mapa y busca la última flecha.',
    otherPhoneTitle: 'Hay una etapa abierta en otro móvil',
    otherPhone:
      'Termínala allí para conservar sus {{distance}}. Aquí puedes empezar otra cuando quieras.',
    offline: 'Sin cobertura. Tu camino se guarda en este móvil y se subirá después.',
    overdueTitle: 'Tu etapa del {{date}} sigue abierta',
    overdue: 'Termínala antes de salir, para que hoy tenga su propia etapa.',
  },
  hostels: {
    next: 'Próximo albergue',
    title: 'Albergues cercanos',
    subtitle: 'No aparecen los que hoy figuran como cerrados.',
    here: 'Aquí',
  },
  emergency: {
    title: 'Emergencia',
    subtitle: 'El 112 es gratuito y usa cualquier red disponible.',
    call: 'Llamar al 112',
    readOut: 'Lee esto al operador',
    measured: 'Medida {{age}}',
    copy: 'Copiar mi posición',
    locate: 'Buscar mi posición',
    unknown:
      'Aún no se conoce tu posición. Di al operador tu ruta y el último pueblo por el que pasaste.',
  },
  endStage: {
    action: 'Terminar etapa',
    title: '¿Dónde duermes?',
    save: 'Guardar etapa',
    finishes: 'Este es tu destino. Al terminar esta etapa finalizas tu camino.',
    saveAndFinish: 'Guardar y finalizar',
    saveWithoutFinishing: 'Guardar sin terminar',
  },
  overnight: {
    label: 'Dónde duermes',
    placeholder: 'Pueblo, albergue u otro lugar',
    showAll: 'Ver los {{count}} lugares',
    editTitle: '¿Dónde dormiste?',
  },
  discard: {
    action: 'Descartar esta etapa',
    title: '¿Descartar esta etapa?',
    message:
      'Se perderán su recorrido y sus {{distance}}. Las fotos, los sellos y las etapas anteriores se conservan.',
  },
  finish: {
    action: 'Finalizar el camino',
    title: '¿Finalizar este camino?',
    message:
      'Se conserva todo lo que has caminado. No podrás añadir más etapas y tus seguidores ya no podrán enviar mensajes.',
    doneTitle: 'Este camino ha terminado',
    doneMessage: 'Todas las etapas, fotos y mensajes están en tu diario.',
    openRecap: 'Ver tu resumen',
  },
  summary: {
    title: 'Etapa completada',
    map: 'Mapa del recorrido grabado',
    noTrack: 'En esta etapa no se grabó ningún recorrido.',
    write: 'Escribir',
  },
  progress: {
    label: 'Avance de todo el camino',
    walked: '{{distance}} caminados',
  },
  health: {
    saving: 'Guardando en {{name}}…',
    saved: 'Guardada en {{name}}',
    notSaved: 'No guardada en {{name}}',
    failed: 'La etapa está a salvo en tu diario.',
    denied: 'Permite que Vieira guarde entrenamientos y reinténtalo.',
    partial: 'Permite los tres: entrenamientos, distancia y rutas.',
    unavailable: '{{name}} no está en este móvil o necesita actualizarse.',
  },
  bar: {
    open: 'Abrir camino: {{title}}, {{detail}}',
    walkingTo: 'Hacia {{place}}',
  },
  existing: {
    title: 'Ya tienes un camino en esta ruta',
    continue: 'Continuar tu camino',
    startNew: 'Empezar otro camino',
    confirmTitle: '¿Empezar otro camino?',
    confirmMessage:
      'Tus enlaces de seguimiento, tu diario y tus sellos se quedan en tu otro camino. Tus seguidores no verán el nuevo hasta que vuelvas a invitarlos.',
    confirm: 'Preparar un camino nuevo',
  },
};
