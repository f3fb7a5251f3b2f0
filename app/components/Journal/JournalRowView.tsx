import type { JournalRow } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDayTitleFormatter } from '../../hooks/useDayTitle';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { ListCardItem, Pill, Row, SectionHeader } from '../Common';
import { EncouragementCard } from '../Followers/EncouragementCard';
import { DayItemView, type DayItemContext } from './DayItemView';

interface JournalRowViewProps extends DayItemContext {
  row: JournalRow;
  today: string;
}

export function JournalRowView({ row, today, ...context }: JournalRowViewProps) {
  const { t } = useTranslation(['journal', 'common']);
  const { formatDate } = useFormatter();
  const formatDayTitle = useDayTitleFormatter();
  const styles = useStyles();

  switch (row.type) {
    case 'dayHeader': {
      const { date, dayNumber } = row.day;
      return (
        <View style={styles.dayHeader}>
          <SectionHeader
            icon="calendar"
            title={formatDayTitle(dayNumber)}
            detail={date === today ? t('common:today') : formatDate(date, 'long')}
          />
        </View>
      );
    }
    case 'dayItem':
      return (
        <ListCardItem isFirst={row.isFirst} isLast={row.isLast}>
          <DayItemView item={row.item} {...context} />
        </ListCardItem>
      );
    case 'encouragement':
      return (
        <View style={styles.encouragement}>
          <EncouragementCard key={row.key} encouragement={row.encouragement} />
        </View>
      );
    case 'gap':
      return (
        <Row style={styles.gap}>
          <View style={styles.gapLine} />
          <Pill tone="info" icon="cafe" label={t('days.gap', { count: row.dayCount })} />
          <View style={styles.gapLine} />
        </Row>
      );
  }
}

const useStyles = createStylesHook(({ colors }) => ({
  dayHeader: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  encouragement: { paddingTop: SPACING.sm },
  gap: { paddingTop: SPACING.xl },
  gapLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));
