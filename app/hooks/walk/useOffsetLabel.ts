import { useTranslation } from 'react-i18next';
import { useFormatter } from '../useFormatter';

/** A smaller offset would be formatted as 0.0 km. */
export const MIN_OFFSET_KM = 0.05;

/** Returns a function that words a signed offset along the route: "1.5 km ahead". */
export function useOffsetLabel(): (offsetKm: number) => string {
  const { t } = useTranslation('walk');
  const { formatKm } = useFormatter();
  return (offsetKm) => {
    if (Math.abs(offsetKm) < MIN_OFFSET_KM) return t('hostels.here');
    const distance = formatKm(Math.abs(offsetKm));
    return t(offsetKm > 0 ? 'hostels.ahead' : 'hostels.behind', { distance });
  };
}
