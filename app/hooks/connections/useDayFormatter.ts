import { countDaysBetween, getLocalDate } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../useFormatter';
import { useToday } from '../useNow';

export function useDayFormatter() {
  const { t } = useTranslation(['connections', 'common']);
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();

  function formatDay(date: string, style: 'long' | 'short'): string {
    if (date === today) return t('common:today');
    return countDaysBetween(date, today) === 1
      ? t('conversation.yesterday')
      : formatDate(date, style);
  }

  function formatTimeOrDay(timestamp: number): string {
    const date = getLocalDate(timestamp);
    return date === today ? formatTime(timestamp) : formatDay(date, 'short');
  }

  return { formatDay, formatTimeOrDay };
}
