import type { Place } from '@vieira/core';
import type { Tone } from '../../constants/theme';
import { PIN_STYLES } from '../../services/map/pinStyles';
import type { IconName } from '../Common';

export const PLACE_TYPE_STYLES: Record<Place['type'], { icon: IconName; tone: Tone }> = {
  water: { icon: PIN_STYLES.water.icon, tone: 'info' },
  food: { icon: PIN_STYLES.food.icon, tone: 'warning' },
  shelter: { icon: PIN_STYLES.shelter.icon, tone: 'success' },
  other: { icon: PIN_STYLES.other.icon, tone: 'neutral' },
};
