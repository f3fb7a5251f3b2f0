/** An offline pack serves only the style that it was created with, so both themes use this one. */
export const MAPBOX_STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';
