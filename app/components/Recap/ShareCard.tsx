import { GRADIENTS, type StageLog, type Walk } from '@vieira/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { LocalizedWalkSummary } from '../../hooks/journal/useWalkSummary';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { AppText, GradientStatRow, Row } from '../Common';
import { CoverCaption } from '../Covers/CoverCaption';
import { ScallopMark } from '../Covers/ScallopMark';
import { getTrackOutline } from '../Journal/getTrackOutline';
import { TrackSketch } from '../Journal/TrackSketch';
import { WalkCover } from '../Photos/WalkCover';

export interface ShareCardProps {
  walk: Walk;
  /** In walking order. */
  stageLogs: readonly StageLog[];
  summary: LocalizedWalkSummary;
}

/** The picture of a finished walk that leaves the app. */
export function ShareCard({ walk, stageLogs, summary }: ShareCardProps) {
  const { t } = useTranslation(['journal', 'common']);
  const { formatKm, formatMeters, formatNumber } = useFormatter();
  const { onPrimary } = useTheme().colors;
  const segments = stageLogs.flatMap(getTrackOutline);
  const figures = [
    { value: formatKm(summary.km), label: t('totals.walked') },
    { value: formatNumber(summary.dayCount), label: t('totals.days', { count: summary.dayCount }) },
    { value: formatMeters(summary.ascentM), label: t('totals.climbed') },
  ];

  return (
    <>
      <View style={styles.cover}>
        <WalkCover walk={walk} variant="card" />
        <CoverCaption>
          <AppText variant="title" color="onPrimary" numberOfLines={2}>
            {summary.title}
          </AppText>
          <AppText variant="label" color="onPrimary" numberOfLines={2}>
            {summary.outcome === 'unrecorded'
              ? walk.startName
              : t('common:fromTo', { from: walk.startName, to: summary.reachedName })}
          </AppText>
        </CoverCaption>
      </View>
      <LinearGradient
        colors={GRADIENTS.dusk}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.body}
      >
        {segments.length > 0 && (
          <View style={styles.sketch}>
            <TrackSketch
              segments={segments}
              color={onPrimary}
              casingColor={GRADIENTS.raspberry[0]}
            />
          </View>
        )}
        <GradientStatRow stats={figures} valueVariant="heading" />
        <Row gap="xs">
          <AppText variant="smallStrong" color="onPrimary" style={styles.dates}>
            {summary.dateRange}
          </AppText>
          <ScallopMark size={20} color={onPrimary} />
          <AppText variant="bodyStrong" color="onPrimary">
            Vieira
          </AppText>
        </Row>
      </LinearGradient>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 200 },
  body: { gap: SPACING.md, padding: SPACING.lg },
  sketch: { height: 112, margin: -SPACING.sm },
  dates: { flex: 1 },
});
