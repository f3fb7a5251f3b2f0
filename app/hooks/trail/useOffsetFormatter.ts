import { useTranslation } from 'react-i18next';
import { useFormatter } from '../useFormatter';

/** Formats a distance along the route from the viewer, positive ahead. */
export function useOffsetFormatter() {
  const { t } = useTranslation('trail');
  const { formatKm } = useFormatter();
  const formatDistance = (offsetKm: number) =>
    formatKm(Math.abs(offsetKm), Number.isInteger(offsetKm) ? 0 : 1);

  return {
    /** +2 km */
    formatOffset: (offsetKm: number): string =>
      offsetKm === 0 ? t('offset.near') : `${offsetKm > 0 ? '+' : '−'}${formatDistance(offsetKm)}`,
    /** 2 km ahead */
    describeOffset: (offsetKm: number): string =>
      offsetKm === 0
        ? t('offset.near')
        : t(offsetKm > 0 ? 'offset.ahead' : 'offset.behind', {
            distance: formatDistance(offsetKm),
          }),
  };
}
