import type * as en from '../en';

export const photos: typeof en.photos = {
  add: 'Añadir fotos',
  addSubtitle: 'Las verás tú y quienes siguen este camino',
  source: {
    camera: {
      title: 'Hacer una foto',
      subtitle: 'Se sitúa donde estás ahora',
    },
    library: {
      title: 'Elegir de la galería',
      subtitle: 'Cada una va al día en que se hizo',
    },
  },
  progress: 'Añadiendo foto {{current}} de {{total}}',
  added_one: 'Foto añadida',
  added_other: '{{count}} fotos añadidas',
  notAdded_one: 'No se pudo añadir una foto',
  notAdded_other: 'No se pudieron añadir {{count}} fotos',
  failure: {
    cameraDenied: {
      title: 'El acceso a la cámara está desactivado',
      message: 'Permítelo en los ajustes del teléfono o elige una foto de la galería.',
    },
    cameraUnavailable: {
      title: 'La cámara no se abrió',
      message: 'Inténtalo de nuevo o elige una foto de la galería.',
    },
    unreadableImage: {
      title: 'No se pudo abrir esa foto',
      message:
        'Una foto no se puede leer si está dañada, o si sigue en la nube y no tienes cobertura.',
    },
    storage: {
      title: 'Tu teléfono está lleno',
      message:
        'Libera espacio en el teléfono y vuelve a intentarlo. Lo que ya guardaste está a salvo.',
    },
  },
  photoLabel: 'Foto, {{date}}',
  upload: {
    uploading: 'Subiendo',
    waiting: 'Esperando cobertura',
    failed: 'No se ha subido',
  },
  empty: {
    title: 'Guarda lo que has visto',
    message: 'Tus fotos se reúnen aquí día a día, incluso sin cobertura.',
  },
  select: 'Elegir',
  deleteSelected: 'Eliminar ({{selectedCount}})',
  deletion: {
    title_one: '¿Eliminar esta foto?',
    title_other: '¿Eliminar {{count}} fotos?',
    message_one:
      'Desaparecerá para siempre de tu diario, del mapa y de la página de tus seguidores.',
    message_other:
      'Desaparecerán para siempre de tu diario, del mapa y de la página de tus seguidores.',
    confirm_one: 'Eliminar foto',
    confirm_other: 'Eliminar {{count}} fotos',
    done_one: 'Foto eliminada',
    done_other: '{{count}} fotos eliminadas',
  },
  viewer: {
    position: '{{current}} de {{total}}',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
    share: 'Compartir',
    notDownloaded:
      'La foto completa aún no está en este teléfono. Se cargará cuando haya cobertura.',
    onOtherPhone: 'Esta foto aparecerá cuando tu otro teléfono la haya subido.',
  },
  failedUploads_one: 'No se pudo subir una foto. Sigue en este teléfono.',
  failedUploads_other: 'No se pudieron subir {{count}} fotos. Siguen en este teléfono.',
};
