import type * as en from '../en';

export const trail: typeof en.trail = {
  subtitle: {
    default: 'Peregrinos en tu camino',
    visible: '{{route}} · estás visible',
    hidden: '{{route}} · no estás visible',
  },
  sections: {
    people: 'Gente',
    board: 'Tablón',
    messages: 'Mensajes',
  },
  guest: {
    title: 'Conoce a los peregrinos que te rodean',
    message:
      'Inicia sesión para ver quién va delante, leer consejos del camino y seguir en contacto con quien conozcas.',
  },
  intro: {
    title: '¿Quieres que otros peregrinos te vean?',
    preview: 'Nadie te ve hasta que tú lo decidas. Esto es todo lo que verían:',
    position: {
      title: 'Nunca tu posición exacta',
      message: 'Solo el pueblo más cercano y tu punto de la ruta, redondeado a 500 m.',
    },
    audience: {
      title: 'Solo peregrinos de tu ruta',
      message: 'Desapareces 12 horas después de tu último paso.',
    },
    control: {
      title: 'Ocúltate cuando quieras',
      message: 'Podrás seguir viendo a los demás y usar el tablón.',
    },
    decline: 'Seguir sin mostrarme',
  },
  visibility: {
    show: 'Mostrarme a otros peregrinos',
    detail: 'Tu nombre y tu posición, redondeada a 500 m',
    hidden: 'Los demás peregrinos no te ven.',
    stale: 'Tu posición se actualizó {{age}}. Volverán a verte cuando sigas caminando.',
  },
  location: {
    noWalk: {
      title: 'Todo empieza con tu camino',
      message: 'Empieza un camino para ver a los peregrinos y los avisos de tu zona.',
    },
    customRoute: {
      title: 'Una ruta solo tuya',
      message:
        'Tus propias rutas son privadas, así que no tienen lista de peregrinos ni tablón. Los mensajes sí funcionan.',
    },
    noPosition: {
      title: 'Esperando tu posición',
      message:
        'Empieza la etapa de hoy para ver a los peregrinos cercanos y publicar en el tablón.',
    },
    farFromRoute: {
      title: 'Estás lejos de la ruta',
      message:
        'Acércate a menos de {{distance}} de la ruta para ver peregrinos y usar el tablón. Hasta entonces nadie te ve.',
    },
  },
  status: {
    offlineTitle: 'Aquí no hay cobertura',
    offlineMessage: 'Se cargará en cuanto vuelvas a tener cobertura.',
    failedTitle: 'No se ha podido cargar',
    pausedMessage: 'Reanuda tu camino para ver qué hay a tu alrededor.',
    offlineAge: 'Sin cobertura. Actualizado {{age}}.',
    failedAge: 'No se puede actualizar. Actualizado {{age}}.',
  },
  people: {
    ahead: 'Por delante',
    behind: 'Por detrás',
    village: 'En el próximo pueblo',
    count_one: '{{count}} peregrino',
    count_other: '{{count}} peregrinos',
    minimumCount: '{{minimum}}+ peregrinos',
    empty: {
      ahead: 'Nadie en el camino hasta {{distance}} por delante.',
      behind: 'Nadie en el camino hasta {{distance}} por detrás.',
      village: 'Aún no hay nadie en {{village}}. Está a {{distance}}.',
      farVillage: 'El próximo final de etapa es {{village}}, a {{distance}}.',
      routeEnd: 'Has llegado al final de la ruta.',
    },
    nobody: {
      title: 'Un tramo tranquilo',
      message: 'Ahora mismo nadie cerca comparte su posición. Aparecerán aquí en cuanto lo hagan.',
    },
    showMore: 'Ver más',
    connected: 'Contacto',
  },
  strip: {
    you: 'Tú',
    summary:
      'Peregrinos en la ruta: {{ahead}} por delante, {{behind}} por detrás, {{village}} en el próximo pueblo',
  },
  board: {
    title: 'A tu alrededor',
    range: 'Hasta {{distance}}',
    write: 'Escribir un aviso',
    older: 'Ver avisos anteriores',
    empty: {
      title: 'El tablón está vacío',
      message:
        '¿Un bar abierto, una fuente seca, planes para cenar? Cuéntaselo a los peregrinos cercanos.',
    },
  },
  post: {
    timeLeft: 'Caduca en {{duration}}',
    own: 'Tu aviso',
    options: 'Opciones del aviso de {{name}}',
    sending: 'Publicando',
    failed: 'No se ha publicado',
    delete: 'Eliminar aviso',
    deleteTitle: '¿Eliminar este aviso?',
    deleteMessage:
      'Desaparecerá del tablón y del mapa para todos. Si ya se publicó, sigue contando entre tus {{limit}} avisos diarios.',
    sheetTitle: 'Del tablón',
  },
  refusal: {
    rateLimited: 'Puedes publicar {{limit}} avisos cada 24 horas. Inténtalo más tarde.',
    abusiveText: 'Por favor, evita las palabras ofensivas.',
    notOnRoute: 'El camino de este aviso ya no está disponible.',
    outdated: 'Lo escribiste hace más de 48 horas. Si sigue siendo útil, escribe un aviso nuevo.',
  },
  composer: {
    title: 'Nuevo aviso',
    placeholder: '¿Qué deberían saber otros peregrinos?',
    privacy:
      'Los peregrinos a menos de {{distance}} lo verán durante 48 horas, con tu nombre y tu posición aproximada.',
    submit: 'Publicar en el tablón',
    sending: 'Tu aviso va de camino al tablón',
    queued: 'Guardado. Se publicará cuando tengas cobertura.',
  },
  rules: {
    title: 'Normas de la comunidad',
    subtitle: 'Antes de tu primer aviso',
    kind: {
      title: 'Sé amable',
      message: 'Nada de insultos, odio, amenazas ni contenido sexual.',
    },
    privacy: {
      title: 'Cuida de los demás',
      message: 'No digas dónde duerme nadie ni compartas sus datos.',
    },
    useful: {
      title: 'Que sea útil',
      message: 'Sin publicidad ni spam.',
    },
    enforcement:
      'Revisamos cada denuncia. Los avisos que incumplan estas normas se eliminan y se puede suspender a sus autores.',
    accept: 'Acepto',
  },
};
