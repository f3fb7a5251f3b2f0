import { sumWalkedKm, type WalkDay } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import type { Session } from '../../controllers/session/Session';
import { useWalkRecords } from '../../hooks/useRecords';
import { useIsOnline } from '../../hooks/useRuntime';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Column, Notice } from '../Common';
import { StageNotes } from '../Routes/StageNotes';
import { CaptureActions } from './CaptureActions';
import { DayProfile } from './DayProfile';
import { LiveStats } from './LiveStats';
import { NextHostel } from './NextHostel';
import { WalkNotices } from './WalkNotices';
import { WalkPills } from './WalkPills';
import { WalkProgress } from './WalkProgress';

function NextStageHeading({ day: { phase, start, destination } }: { day: WalkDay }) {
  const { t } = useTranslation(['walk', 'common']);
  return (
    <Column gap="none">
      <AppText variant="label" color="primaryText">
        {phase === 'planned' ? t('active.firstStage') : t('active.nextStage')}
      </AppText>
      <AppText role="heading" variant="heading">
        {t('common:fromTo', { from: start.name, to: destination.name })}
      </AppText>
    </Column>
  );
}

/** The rounded panel over the lower part of the map. It scrolls when its content is taller. */
export function WalkPanel({ session, day }: { session: Session; day: WalkDay }) {
  const { walk, stage, phase, kmAlong, guideStage } = day;
  const { t } = useTranslation('walk');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const walkedKm = sumWalkedKm(walk, useWalkRecords('stageLogs', walk.id));
  return (
    <View style={styles.panel}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <WalkNotices session={session} day={day} />
        {stage ? <LiveStats stage={stage} /> : <NextStageHeading day={day} />}
        <DayProfile day={day} />
        {!stage && walkedKm > 0 && (
          <WalkProgress walk={walk} kmAlong={kmAlong} walkedKm={walkedKm} />
        )}
        <NextHostel day={day} />
        <WalkPills day={day} />
        {phase !== 'planned' && <CaptureActions walkId={walk.id} />}
        {guideStage && <StageNotes stage={guideStage} />}
        {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t('notice.offline')} />}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    maxHeight: '60%',
    marginTop: -RADIUS.cover,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.cover,
    borderTopRightRadius: RADIUS.cover,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
