import { getHostelStatus, MINUTE_MS, type Hostel } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow';
import { Pill } from '../Common';

/** The status changes only at midnight. */
const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

/** Renders nothing for a hostel without opening dates. */
export function HostelStatusPill({ hostel }: { hostel: Hostel }) {
  const { t } = useTranslation('routes');
  const status = getHostelStatus(hostel, useToday(REFRESH_INTERVAL_MS));
  if (status === 'unknown') return null;
  return (
    <Pill tone={status === 'open' ? 'success' : 'danger'} label={t(`hostel.status.${status}`)} />
  );
}
