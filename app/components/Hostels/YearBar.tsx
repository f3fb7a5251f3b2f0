import { getOpenSpans, getReferenceDate, getYearFraction } from '@vieira/core';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Column, Row } from '../Common';

const MONTHS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];
const TRACK_HEIGHT = 12;
const TODAY_MARK_WIDTH = 8;

interface YearBarProps {
  /** `MM-DD`, inclusive. */
  openFrom: string;
  openTo: string;
  /** `YYYY-MM-DD` */
  today: string;
}

const formatPercentage = (fraction: number) => `${fraction * 100}%` as const;

/** Decorative: the text beside it states the period. */
export function YearBar({ openFrom, openTo, today }: YearBarProps) {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const [, currentMonth] = today.split('-');
  return (
    <Column aria-hidden gap="sm">
      <View style={styles.track}>
        {getOpenSpans(openFrom, openTo).map(([start, end]) => (
          <View
            key={start}
            style={[
              styles.span,
              { left: formatPercentage(start), width: formatPercentage(end - start) },
            ]}
          />
        ))}
        <View style={[styles.todayMark, { left: formatPercentage(getYearFraction(today)) }]} />
      </View>
      <Row gap="none">
        {MONTHS.map((month) => (
          <AppText
            key={month}
            align="center"
            variant={month === currentMonth ? 'smallStrong' : 'small'}
            color={month === currentMonth ? 'primaryText' : 'textMuted'}
            style={styles.month}
          >
            {formatDate(getReferenceDate(`${month}-01`), 'monthInitial')}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: TRACK_HEIGHT,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  span: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.round,
    backgroundColor: colors.success,
  },
  todayMark: {
    position: 'absolute',
    width: TODAY_MARK_WIDTH,
    height: 2 * TRACK_HEIGHT,
    marginLeft: -TODAY_MARK_WIDTH / 2,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  month: { flex: 1 },
}));
