import type * as en from '../en';

export const connections: typeof en.connections = {
  connect: {
    title: 'Conectar',
    subtitle: 'Sigue en contacto con quien has conocido',
    myCode: 'Mi QR',
    scan: 'Escanear QR',
  },
  code: {
    label: 'Tu código QR para conectar',
    countdown: 'Un solo uso · quedan {{time}}',
    creating: 'Creando tu código',
    instruction: 'Pide al otro peregrino que escanee este código. Después podréis escribiros.',
    offlineTitle: 'Tu código necesita cobertura',
    offlineMessage:
      'Los dos móviles necesitan conexión. Tu código aparecerá en cuanto tengas cobertura.',
    failedTitle: 'No se ha podido crear tu código',
  },
  scan: {
    instruction: 'Apunta la cámara al código del otro peregrino. Lo encontrará en Mi QR.',
    connecting: 'Conectando',
    again: 'Escanear de nuevo',
  },
  camera: {
    undetermined: {
      title: 'Escanea el código de un peregrino',
      message: 'La cámara solo lee el código. No se guarda ninguna imagen.',
      action: 'Abrir la cámara',
    },
    denied: {
      title: 'Vieira no tiene acceso a la cámara',
      message: 'Permítelo en Ajustes para escanear un código, o deja que escaneen el tuyo.',
    },
    failed: {
      title: 'La cámara no se ha iniciado',
      message: 'Cierra otras apps que la usen, o deja que escaneen tu código.',
    },
  },
  refusal: {
    foreignCode: 'Ese código no es de Vieira. Pide que abra Mi QR.',
    selfScan: 'Ese es tu propio código. Escanea el del otro peregrino.',
    alreadyConnected: 'Ya estáis en contacto. Mira en Mensajes.',
    tokenUsed: 'Ese código ya se ha usado. Pide uno nuevo.',
    tokenExpired: 'Ese código ha caducado. Pide uno nuevo.',
    userUnavailable: 'No puedes conectar con este peregrino.',
    offline: 'Sin cobertura. Los dos móviles necesitan conexión.',
  },
  connected: {
    title: '{{name}} y tú ya estáis en contacto',
    message: 'Ya podéis escribiros, os lleve donde os lleve el camino.',
    write: 'Saludar',
    another: 'Conectar con otra persona',
  },
  list: {
    empty: {
      title: 'Ten cerca a tu familia del Camino',
      message:
        '¿Has conocido a alguien? Escanea su código QR o enseña el tuyo para poder escribiros.',
    },
    ownMessage: 'Tú: {{text}}',
    noMessages: 'Aún no hay mensajes',
    unread: 'Nuevo',
  },
  conversation: {
    offline: 'Sin cobertura. Los mensajes se enviarán más tarde.',
    failed: 'Ahora no se pueden cargar mensajes nuevos.',
    since: 'En contacto desde el {{date}}',
    empty: {
      title: 'Saluda a {{name}}',
      message: 'Un simple «¡Buen Camino!» es un buen comienzo.',
    },
    ended: {
      title: 'Esta conversación ha terminado',
      message: 'Ya no estáis en contacto, así que los mensajes se han borrado.',
    },
    earlier: 'Ver mensajes anteriores',
    yesterday: 'Ayer',
  },
  message: {
    label: 'Mensaje',
    send: 'Enviar',
    sending: 'Enviando',
    failed: 'No enviado',
  },
  menu: {
    options: 'Opciones de {{name}}',
    message: 'Enviar un mensaje',
    connect: 'Conectar cuando os veáis',
    connectDetail: 'Escanea su código QR para poder escribiros',
    disconnect: 'Quitar contacto',
    report: 'Denunciar',
    block: 'Bloquear',
  },
  disconnect: {
    title: '¿Quitar a {{name}} de tus contactos?',
    message:
      'La conversación se borrará para los dos. Para volver a conectar tendréis que escanear un código nuevo.',
    done: 'Has quitado a {{name}}',
  },
  block: {
    title: '¿Bloquear a {{name}}?',
    message:
      'No os veréis, ni veréis vuestros avisos, y no podréis conectar. Si hay una conversación, se borrará. No se le avisará.',
    hide: 'Ocultarme también de todos',
    hideDetail: 'Alguien a quien bloquees podría verte desde otra cuenta.',
    done: 'Has bloqueado a {{name}}',
  },
  report: {
    title: 'Denunciar a {{name}}',
    postEvidence: 'Revisaremos este aviso. No sabrá quién lo ha denunciado.',
    personEvidence:
      'Lo revisaremos junto con vuestros mensajes recientes, si los hay. No sabrá quién ha denunciado.',
    reasonLabel: 'Motivo',
    reasons: {
      harassment: 'Acoso o amenazas',
      offensive: 'Texto o nombre ofensivo',
      spam: 'Spam o publicidad',
      safety: 'Temo por mi seguridad',
      other: 'Otro motivo',
    },
    emergency: 'Si estás en peligro, llama ya al 112.',
    details: 'Detalles (opcional)',
    alsoBlock: 'Bloquear también a {{name}}',
    submit: 'Enviar denuncia',
    done: 'Gracias. Lo revisaremos.',
  },
  blocked: {
    title: 'Personas bloqueadas',
    explanation: 'Estas personas y tú no podéis veros, conectar ni escribiros.',
    offline: 'Sin cobertura. Los cambios se enviarán más tarde.',
    since: 'Desde el {{date}}',
    pending: 'Aún no enviado',
    empty: {
      title: 'No has bloqueado a nadie',
      message:
        'Si alguien te molesta, puedes bloquearlo desde su nombre, su aviso o vuestra conversación.',
    },
    unblock: 'Desbloquear',
    unblockTitle: '¿Desbloquear a {{name}}?',
    unblockMessage:
      'Podréis volver a veros y a ver vuestros avisos. Para escribiros tendréis que conectar de nuevo.',
  },
};
