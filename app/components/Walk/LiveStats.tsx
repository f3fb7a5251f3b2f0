import { getStageDurationMs, SECOND_MS, type OpenStage } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { AppText, Row, StatRow } from '../Common';
import { formatPace, formatStopwatch } from './formatStopwatch';

/** Holds the one-second timer, so that a tick renders nothing else. */
export function LiveStats({ stage }: { stage: OpenStage }) {
  const { t } = useTranslation('walk');
  const { formatNumber } = useFormatter();
  const durationMs = getStageDurationMs(stage, useNow(SECOND_MS));
  return (
    <Row wrap align="flex-end">
      <Row accessible gap="xs" align="baseline" style={styles.column}>
        <AppText variant="display" isTabular>
          {formatNumber(stage.distanceKm, 1)}
        </AppText>
        <AppText variant="section" color="textMuted">
          km
        </AppText>
      </Row>
      <View style={styles.column}>
        <StatRow
          stats={[
            { value: formatStopwatch(durationMs), label: t('stats.time') },
            { value: formatPace(stage.distanceKm, durationMs), label: t('stats.pace') },
          ]}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1 } });
