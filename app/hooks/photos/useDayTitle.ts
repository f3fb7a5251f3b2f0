import { getDayNumber } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../useRecords';

/** Returns "Day 3" for a date of the walk. */
export function useDayTitle(walkId: string, date: string): string {
  const { t } = useTranslation('photos');
  const walk = useRecord('walks', walkId);
  const dayNumber = (walk && getDayNumber(walk, date)) ?? 0;
  return dayNumber > 0 ? t('day', { dayNumber }) : t('beforeWalk');
}
