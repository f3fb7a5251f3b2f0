import type { Stage } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../useFormatter';

/** Returns the distance of `stage` and, if it has elevation data, its ascent and descent. */
export function useStageStats({ km, ascentM, descentM }: Stage) {
  const { t } = useTranslation('routes');
  const { formatKm, formatMeters } = useFormatter();
  const distance = { value: formatKm(km), label: t('distance') };
  if (ascentM === null || descentM === null) return [distance];
  return [
    distance,
    { value: `↑\u00a0${formatMeters(ascentM)}`, label: t('stage.ascent') },
    { value: `↓\u00a0${formatMeters(descentM)}`, label: t('stage.descent') },
  ];
}
