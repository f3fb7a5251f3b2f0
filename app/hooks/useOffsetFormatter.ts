import { useTranslation } from 'react-i18next';
import { useFormatter } from './useFormatter';

/** A smaller offset would be formatted as 0.0 km. */
export const MIN_OFFSET_KM = 0.05;

/**
 * Formats a distance along the route from the viewer, positive ahead. `zeroLabel` replaces
 * "Near you" for an offset below `MIN_OFFSET_KM`.
 */
export function useOffsetFormatter(zeroLabel?: string) {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();
  const nearText = zeroLabel ?? t('offset.near');
  const formatDistance = (offsetKm: number) =>
    formatKm(Math.abs(offsetKm), Number.isInteger(offsetKm) ? 0 : 1);

  /** +2 km */
  function formatOffset(offsetKm: number): string {
    if (Math.abs(offsetKm) < MIN_OFFSET_KM) return nearText;
    return `${offsetKm > 0 ? '+' : '−'}${formatDistance(offsetKm)}`;
  }

  /** 2 km ahead */
  function describeOffset(offsetKm: number): string {
    if (Math.abs(offsetKm) < MIN_OFFSET_KM) return nearText;
    const distance = formatDistance(offsetKm);
    return t(offsetKm > 0 ? 'offset.ahead' : 'offset.behind', { distance });
  }

  return { formatOffset, describeOffset };
}
