import type * as en from '../en';

export const stamps: typeof en.stamps = {
  add: 'Añadir sello',
  passport: 'Credencial',
  stampCount_one: '{{count}} sello',
  stampCount_other: '{{count}} sellos',
  page: 'Página {{pageNumber}}',
  stampLabel: 'Sello de {{place}}, {{date}}',
  firstStamp: 'Tu primer sello',
  nextStamp: 'Tu próximo sello',
  disclaimer:
    'Esta copia es un recuerdo. La Oficina del Peregrino revisa los sellos de tu credencial oficial.',
  compostela: {
    progress: '{{stampCount}} de {{requiredCount}} sellos hoy',
    complete: '{{stampCount}} sellos hoy: ¡listo!',
    rule: 'En los últimos 100 km, la Compostela exige dos al día en tu credencial oficial.',
  },
  editor: {
    newTitle: 'Nuevo sello',
    editTitle: 'Sello',
    photograph: 'Fotografía el sello',
    preview: 'Foto del sello',
    camera: 'Cámara',
    retake: 'Repetir',
    library: 'Galería',
    photoRequired: 'Añade primero una foto del sello.',
    place: 'Lugar',
    placeHint: 'El pueblo, albergue, iglesia o bar que lo selló',
    date: 'Fecha',
    save: 'Guardar sello',
    discardTitle: '¿Cerrar sin guardar?',
    discardMessage: 'Se perderá lo que has añadido o cambiado aquí.',
  },
  saved: 'Sello guardado',
  deletion: {
    title: '¿Eliminar este sello?',
    message: 'El sello de {{place}} y su foto desaparecerán para siempre.',
    confirm: 'Eliminar sello',
    done: 'Sello eliminado',
  },
};
