import type { Stage } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../useFormatter';

/** Returns the distance of `stage` and, if it has elevation data, its ascent and descent. */
export function useStageStats({ km, ascentM, descentM }: Stage) {
  const { t } = useTranslation('routes');
  const { formatKm, formatMeters } = useFormatter();
  const distance = { prefix: '', value: formatKm(km), name: t('distance') };
  if (ascentM === null || descentM === null) return [distance];
  return [
    distance,
    { prefix: '↑\u00a0', value: formatMeters(ascentM), name: t('stage.ascent') },
    { prefix: '↓\u00a0', value: formatMeters(descentM), name: t('stage.descent') },
  ];
}
