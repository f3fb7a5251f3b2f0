import type { Hostel } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../useFormatter';

/** Returns the capacity and the price as text. Each is null if the listing omits it. */
export function useHostelFacts({ beds, priceEur, isDonation }: Hostel) {
  const { t } = useTranslation('routes');
  const { formatEuros } = useFormatter();
  const listedPrice = priceEur === null ? null : formatEuros(priceEur);
  return {
    bedsText: beds === null ? null : t('hostel.bedCount', { count: beds }),
    priceText: isDonation ? t('hostel.donation') : listedPrice,
  };
}
