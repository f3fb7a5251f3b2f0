import { decodeTrack, getBounds, splitTrackSegments, type StageLog } from '@vieira/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { MapCanvas } from '../Common';
import { buildTrackLines } from './trackLines';

export function StageTrackMap({ stageLog: { track, startName, endName } }: { stageLog: StageLog }) {
  const { t } = useTranslation('walk');
  const { top } = useSafeAreaInsets();
  const mapProps = useMemo(() => {
    const points = decodeTrack(track);
    const coordinates = splitTrackSegments(points).flat();
    const [start, end] = [coordinates.at(0), coordinates.at(-1)];
    if (!start || !end) return null;
    return {
      camera: { bounds: getBounds(coordinates) },
      insets: { top: top + SPACING.xxl, bottom: RADIUS.cover },
      lines: buildTrackLines(points),
      markers: [
        { id: 'start', coordinates: start, label: startName },
        { id: 'end', coordinates: end, label: endName, isHighlighted: true },
      ],
    };
  }, [track, startName, endName, top]);
  return mapProps && <MapCanvas {...mapProps} accessibilityLabel={t('summary.map')} />;
}
