import { summarizeWalk, type Walk, type WalkSummary } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../useFormatter';
import { useToday } from '../useNow';
import { useRouteById, useWalkRecords } from '../useRecords';

export interface LocalizedWalkSummary extends WalkSummary {
  title: string;
  /** "10 May – 14 May 2027", or the first day alone. Null before the walk starts. */
  dateRange: string | null;
}

export function useWalkSummary(walk: Walk): LocalizedWalkSummary {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatter();
  const route = useRouteById(walk.routeId);
  const summary = summarizeWalk(walk, useWalkRecords('stageLogs', walk.id), useToday());

  function formatDateRange(startDate: string, endDate: string | null): string {
    if (endDate === null || endDate === startDate) return formatDate(startDate);
    const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    return `${formatDate(startDate, isSameYear ? 'short' : 'medium')} – ${formatDate(endDate)}`;
  }

  return {
    ...summary,
    title: route?.name[language] ?? t('fromTo', { from: walk.startName, to: walk.endName }),
    dateRange: walk.startDate && formatDateRange(walk.startDate, summary.endDate),
  };
}
