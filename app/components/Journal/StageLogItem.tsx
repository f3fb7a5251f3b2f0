import { useNavigation } from '@react-navigation/native';
import type { StageLog } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Icon, ListRow, Touchable } from '../Common';
import { HealthStatus } from '../Walk/HealthStatus';
import { TrackPreview } from './TrackPreview';

interface StageLogItemProps {
  stageLog: StageLog;
  isLatest: boolean;
  onEditOvernightStop: (stageLogId: string) => void;
}

export function StageLogItem({ stageLog, isLatest, onEditOvernightStop }: StageLogItemProps) {
  const { t } = useTranslation(['journal', 'common']);
  const { formatKm, formatDuration, formatMeters } = useFormatter();
  const navigation = useNavigation();
  const { id, startName, endName, km, durationMs, ascentM, overnightPlace } = stageLog;
  return (
    <View style={styles.item}>
      <Touchable onPress={() => navigation.navigate('StageSummary', { stageLogId: id })}>
        <ListRow
          icon="walk"
          title={t('common:fromTo', { from: startName, to: endName })}
          subtitle={`${formatKm(km)} · ${formatDuration(durationMs)} · ↑\u00a0${formatMeters(ascentM)}`}
        />
        <TrackPreview stageLog={stageLog} />
      </Touchable>
      <Touchable
        aria-label={t('days.editOvernight', { place: overnightPlace })}
        onPress={() => onEditOvernightStop(id)}
        style={styles.overnightStop}
      >
        <Icon name="moon" size={16} color="primaryText" />
        <AppText variant="label" style={styles.overnightPlace}>
          {overnightPlace}
        </AppText>
        <Icon name="pencil" size={16} color="textMuted" />
      </Touchable>
      {/* Earlier stages offer the retry when opened, so that one refusal does not fill the list. */}
      {(stageLog.healthSaved || isLatest) && <HealthStatus key={id} stageLog={stageLog} />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  overnightStop: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  overnightPlace: { flex: 1 },
});
