import { getReferenceDate, isOpenAllYear, type Hostel } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { AppText, Card, ListCard, ListRow } from '../Common';
import { YearBar } from './YearBar';

export function OpenPeriodCard({ hostel }: { hostel: Hostel }) {
  const { t } = useTranslation('routes');
  const { formatDate } = useFormatter();
  const today = useToday();
  const { openFrom, openTo } = hostel;
  if (openFrom === null || openTo === null) {
    return (
      <ListCard>
        <ListRow
          icon="calendar"
          tone="neutral"
          title={t('hostel.datesUnknown')}
          subtitle={t('hostel.askAhead')}
        />
      </ListCard>
    );
  }
  const from = formatDate(getReferenceDate(openFrom), 'short');
  const to = formatDate(getReferenceDate(openTo), 'short');
  return (
    <Card>
      <AppText variant="bodyStrong">
        {isOpenAllYear(hostel) ? t('hostel.allYear') : t('hostel.period', { from, to })}
      </AppText>
      <YearBar openFrom={openFrom} openTo={openTo} today={today} />
    </Card>
  );
}
