import { addDays, type Walk } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useWalkSummary } from '../../hooks/journal/useWalkSummary';
import { useDayTitle } from '../../hooks/useDayTitle';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { AppText, Column, IconButton, Row } from '../Common';

interface EntryDateFieldProps {
  walk: Walk;
  date: string;
  onChange: (date: string) => void;
}

export function EntryDateField({ walk, date, onChange }: EntryDateFieldProps) {
  const { t } = useTranslation('journal');
  const { formatDate } = useFormatter();
  const today = useToday();
  const { endDate } = useWalkSummary(walk);
  const isAfterWalk = endDate !== null && date > endDate;
  const dayTitle = useDayTitle(walk.id, date);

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
          {dayTitle}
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
