import { mapValues } from 'es-toolkit';

import food from '../../assets/pins/food.png';
import hostel from '../../assets/pins/hostel.png';
import other from '../../assets/pins/other.png';
import photo from '../../assets/pins/photo.png';
import post from '../../assets/pins/post.png';
import shelter from '../../assets/pins/shelter.png';
import water from '../../assets/pins/water.png';
import type { MapPinKind } from './MapView';
import { PIN_IMAGE_SCALE } from './pinStyles';

const PIN_ASSETS = { food, hostel, other, photo, post, shelter, water } satisfies Record<
  MapPinKind,
  unknown
>;

export const PIN_IMAGES = mapValues(PIN_ASSETS, (image) => ({ image, scale: PIN_IMAGE_SCALE }));
