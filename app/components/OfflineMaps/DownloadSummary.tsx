import { estimateDownloadBytes, type Bounds, type Route, type Stage } from '@vieira/core';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Column, GradientCard, Row } from '../Common';
import { RouteThumbnail } from '../Covers/RouteThumbnail';
import { formatMegabytes } from './formatMegabytes';

/** With more stages than this, gaps between the segments would fill the bar. */
const MAX_SEPARATED_STAGE_COUNT = 50;

interface DownloadSummaryProps {
  route: Route;
  stages: readonly Stage[];
  boxes: readonly Bounds[];
}

/** The size of a download, over a bar that shows which stages of the route it covers. */
export function DownloadSummary({ route, stages, boxes }: DownloadSummaryProps) {
  const { t } = useTranslation(['offlineMaps', 'common']);
  const formatter = useFormatter();
  const styles = useStyles();
  const distanceKm = sumBy(stages, (stage) => stage.km);
  return (
    <GradientCard gradient="purple">
      <Row gap="md">
        <RouteThumbnail routeId={route.id} size={52} />
        <Column gap="none" fill>
          <AppText variant="heading" color="onPrimary">
            {t('estimatedSize', { size: formatMegabytes(formatter, estimateDownloadBytes(boxes)) })}
          </AppText>
          <AppText variant="caption" color="onPrimary">
            {`${t('common:stageCount', { count: stages.length })} · ${formatter.formatKm(distanceKm, 0)}`}
          </AppText>
        </Column>
      </Row>
      <View
        aria-hidden
        style={[
          styles.bar,
          route.stages.length <= MAX_SEPARATED_STAGE_COUNT && styles.separatedBar,
        ]}
      >
        {route.stages.map((stage) => (
          <View
            key={stage.id}
            style={[styles.segment, !stages.includes(stage) && styles.excludedSegment]}
          />
        ))}
      </View>
    </GradientCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    height: 6,
    marginTop: 6,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
  separatedBar: { gap: 2 },
  segment: { flex: 1, backgroundColor: colors.onPrimary },
  excludedSegment: { opacity: 0.25 },
}));
