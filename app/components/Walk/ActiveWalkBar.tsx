import { useNavigation } from '@react-navigation/native';
import { getStageDurationMs, SECOND_MS, type WalkDay } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useCurrentWalk } from '../../hooks/useRecords';
import { createStylesHook } from '../../hooks/useTheme';
import { useRecordingProblem } from '../../hooks/walk/useRecordingProblem';
import { useWalkDay } from '../../hooks/walk/useWalkDay';
import { AppText, Column, Icon, Touchable, type IconName } from '../Common';

function useBarHeading({ stage, phase, destination }: WalkDay): { icon: IconName; title: string } {
  const { t } = useTranslation('walk');
  if (useRecordingProblem(stage)) return { icon: 'alert', title: t('phase.notRecording') };
  if (phase === 'paused') return { icon: 'pause', title: t('phase.paused') };
  if (!stage) return { icon: 'play', title: t('active.startStage') };
  return { icon: 'walk', title: t('bar.walkingTo', { place: destination.name }) };
}

function WalkDayBar({ day }: { day: WalkDay }) {
  const { walk, stage, destination, remainingKm } = day;
  const { t } = useTranslation('walk');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatKm, formatDuration } = useFormatter();
  const now = useNow(5 * SECOND_MS);
  const { icon, title } = useBarHeading(day);
  const detail = stage
    ? `${formatKm(stage.distanceKm)} · ${formatDuration(getStageDurationMs(stage, now))}`
    : t('distanceTo', { distance: formatKm(remainingKm), place: destination.name });

  return (
    <Touchable
      aria-label={t('bar.open', { title, detail })}
      onPress={() => navigation.navigate('ActiveWalk', { walkId: walk.id })}
      style={styles.bar}
    >
      <View style={styles.badge}>
        <Icon name={icon} color="onPrimary" />
      </View>
      <Column gap="none" fill>
        <AppText variant="bodyStrong" color="onPrimary" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="small" color="onPrimary" numberOfLines={1} isTabular>
          {detail}
        </AppText>
      </Column>
      <Icon name="chevron-up" color="onPrimary" />
    </Touchable>
  );
}

/** Returns to the current walk from any tab. */
export function ActiveWalkBar() {
  const day = useWalkDay(useCurrentWalk());
  return day && <WalkDayBar day={day} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
  },
  badge: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
