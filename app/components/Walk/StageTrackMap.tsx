import { decodeTrack, splitTrackSegments, type StageLog } from '@vieira/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { MapCanvas } from '../Common';
import { buildTrackLayers } from '../Map/trackLayers';

export function StageTrackMap({ stageLog: { track, startName, endName } }: { stageLog: StageLog }) {
  const { t } = useTranslation('walk');
  const { top } = useSafeAreaInsets();
  const mapProps = useMemo(() => {
    const layers = buildTrackLayers(splitTrackSegments(decodeTrack(track)), { startName, endName });
    return layers && { ...layers, insets: { top: top + SPACING.xxl, bottom: RADIUS.cover } };
  }, [track, startName, endName, top]);
  return mapProps && <MapCanvas {...mapProps} accessibilityLabel={t('summary.map')} />;
}
