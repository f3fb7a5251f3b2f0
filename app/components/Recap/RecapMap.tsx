import type { StageLog } from '@vieira/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import type { MapMarker } from '../../services/map/MapView';
import { MapCanvas, SectionHeader } from '../Common';
import { getTrackOutline } from '../Journal/getTrackOutline';
import { buildTrackLayers } from '../Map/trackLayers';

/** More overnight stops than this would hide the line. */
const MAX_STOP_COUNT = 10;

interface RecapMapProps {
  /** In walking order. */
  stageLogs: readonly StageLog[];
  startName: string;
  endName: string;
}

function buildLayers({ stageLogs, startName, endName }: RecapMapProps) {
  const segments = stageLogs.flatMap(getTrackOutline);

  const stops = stageLogs.slice(0, -1).flatMap((stageLog): MapMarker[] => {
    const coordinates = getTrackOutline(stageLog).at(-1)?.at(-1);
    return coordinates ? [{ id: stageLog.id, coordinates }] : [];
  });
  const visibleStops = stops.length <= MAX_STOP_COUNT ? stops : [];
  return buildTrackLayers(segments, { startName, endName }, visibleStops);
}

export function RecapMap({ stageLogs, startName, endName }: RecapMapProps) {
  const { t } = useTranslation('journal');
  const layers = useMemo(
    () => buildLayers({ stageLogs, startName, endName }),
    [stageLogs, startName, endName],
  );
  if (!layers) return null;
  return (
    <>
      <SectionHeader icon="map" title={t('recap.line')} />
      <View style={styles.map}>
        <MapCanvas
          {...layers}
          isInteractive={false}
          accessibilityLabel={t('recap.mapLabel', { from: startName, to: endName })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: RADIUS.card, overflow: 'hidden' },
});
