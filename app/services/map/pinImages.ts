import { mapValues } from 'es-toolkit';

import cluster from '../../assets/pins/cluster.png';
import food from '../../assets/pins/food.png';
import hostel from '../../assets/pins/hostel.png';
import other from '../../assets/pins/other.png';
import photo from '../../assets/pins/photo.png';
import post from '../../assets/pins/post.png';
import shelter from '../../assets/pins/shelter.png';
import water from '../../assets/pins/water.png';
import { PIN_IMAGE_SCALE, type PinImageName } from './pinStyles';

const PIN_ASSETS = { cluster, food, hostel, other, photo, post, shelter, water } satisfies Record<
  PinImageName,
  unknown
>;

export const PIN_IMAGES = mapValues(PIN_ASSETS, (image) => ({ image, scale: PIN_IMAGE_SCALE }));
