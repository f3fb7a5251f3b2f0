import { useNavigation } from '@react-navigation/native';
import type { Walk } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useUnreadEncouragementCount } from '../../hooks/followers/useUnreadEncouragementCount';
import { useWalkSummary } from '../../hooks/journal/useWalkSummary';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Pill, Row, Touchable } from '../Common';
import { CoverCaption } from '../Covers/CoverCaption';
import { WalkCover } from '../Photos/WalkCover';

export const WALK_CARD_HEIGHT = 216;

const STATUS_PILLS = {
  planned: { icon: 'calendar', tone: 'info' },
  active: { icon: 'walk', tone: 'solid' },
  paused: { icon: 'pause', tone: 'warning' },
  finished: { icon: 'checkmark-circle', tone: 'success' },
} as const;

export function WalkCard({ walk }: { walk: Walk }) {
  const { t } = useTranslation(['journal', 'common']);
  const { formatKm } = useFormatter();
  const navigation = useNavigation();
  const { title, km, dayCount, dateRange } = useWalkSummary(walk);
  const unreadCount = useUnreadEncouragementCount(walk.id);
  const isPlanned = walk.status === 'planned';

  function openWalk(): void {
    const walkId = walk.id;
    if (!isPlanned) navigation.navigate('WalkJournal', { walkId });
    else if (unreadCount > 0) navigation.navigate('WalkJournal', { walkId, section: 'messages' });
    else navigation.navigate('ActiveWalk', { walkId });
  }

  return (
    <Touchable onPress={openWalk} style={styles.card}>
      <WalkCover walk={walk} variant="card" />
      <Row wrap justify="space-between" style={styles.badges}>
        <Pill {...STATUS_PILLS[walk.status]} label={t(`status.${walk.status}`)} />
        {dateRange ? <Pill tone="overlay" label={dateRange} /> : null}
      </Row>
      <CoverCaption>
        <AppText variant="heading" color="onPrimary" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="onPrimary" numberOfLines={2}>
          {t('common:fromTo', { from: walk.startName, to: walk.endName })}
        </AppText>
        <Row wrap style={styles.figures}>
          <Pill
            tone="overlay"
            icon="footsteps"
            label={formatKm(isPlanned ? walk.endKm - walk.startKm : km)}
          />
          {dayCount > 0 && (
            <Pill tone="overlay" icon="sunny" label={t('count.days', { count: dayCount })} />
          )}
          {unreadCount > 0 && (
            <Pill tone="solid" icon="heart" label={t('count.unread', { count: unreadCount })} />
          )}
        </Row>
      </CoverCaption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: WALK_CARD_HEIGHT,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.cover,
    overflow: 'hidden',
  },
  badges: { padding: SPACING.md },
  figures: { marginTop: SPACING.sm },
});
