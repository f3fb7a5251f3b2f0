import { getWalkDayNumber, type WalkDayNumber } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useRecord, useWalkRecords } from './useRecords';

/** Returns a function that words a day number: "Day 3", "Before the walk" or "After the walk". */
export function useDayTitleFormatter(): (dayNumber: WalkDayNumber) => string {
  const { t } = useTranslation();
  return (dayNumber) =>
    typeof dayNumber === 'number' ? t('day.number', { number: dayNumber }) : t(`day.${dayNumber}`);
}

export function useDayTitle(walkId: string, date: string): string {
  const formatDayTitle = useDayTitleFormatter();
  const walk = useRecord('walks', walkId);
  const stageLogs = useWalkRecords('stageLogs', walkId);
  return formatDayTitle(walk ? getWalkDayNumber(walk, stageLogs, date) : 'before');
}
