import { DAY_MS, getDayNumber, getLocalDate, type Walk } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useWalkSummary } from '../../hooks/journal/useWalkSummary';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { AppText, Column, IconButton, Row } from '../Common';

interface EntryDateFieldProps {
  walk: Walk;
  date: string;
  onChange: (date: string) => void;
}

function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function EntryDateField({ walk, date, onChange }: EntryDateFieldProps) {
  const { t } = useTranslation('journal');
  const { formatDate } = useFormatter();
  const today = getLocalDate(useNow());
  const { endDate } = useWalkSummary(walk);
  const isAfterWalk = endDate !== null && date > endDate;
  const dayNumber = getDayNumber(walk, date);
  const dayTitle = dayNumber === null ? t('days.before') : t('days.number', { number: dayNumber });

  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('entry.previousDay')}
        // Someone who writes months later reaches the walk's last day in one step.
        onPress={() => onChange(isAfterWalk ? endDate : addDays(date, -1))}
      />
      <Column fill gap="none" accessible aria-live="polite">
        <AppText variant="bodyStrong" align="center">
          {isAfterWalk ? t('days.after') : dayTitle}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {formatDate(date, 'long')}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={t('entry.nextDay')}
        isDisabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
    </Row>
  );
}
