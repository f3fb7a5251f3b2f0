import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { RouteBuilder } from '../../hooks/builder/useRouteBuilder';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevicePosition } from '../../hooks/walk/useDevicePosition';
import type { MapCamera } from '../../services/map/MapView';
import { IconButton, MapCanvas, Row } from '../Common';
import { LocationAccessSheet } from '../Walk/LocationAccessSheet';
import { getDraftCamera, listDraftLines, listDraftMarkers } from './draftLayers';
import { ResetDraftButton } from './ResetDraftButton';

const POSITION_ZOOM = 14;

interface BuilderMapProps {
  builder: RouteBuilder;
  camera: MapCamera;
  /** Height of the panel that covers the map. */
  bottomInset: number;
  onCameraChange: (camera: MapCamera) => void;
}

export function BuilderMap({ builder, camera, bottomInset, onCameraChange }: BuilderMapProps) {
  const { draft, stages, selectedIndex } = builder;
  const { t } = useTranslation(['builder', 'map']);
  const { coordinates, requestPosition, accessSheet } = useDevicePosition();
  const insets = useMemo(() => ({ top: SPACING.xl, bottom: bottomInset }), [bottomInset]);
  const lines = useMemo(() => listDraftLines(draft), [draft]);
  const markers = useMemo(
    () => listDraftMarkers(draft, stages, selectedIndex),
    [draft, stages, selectedIndex],
  );
  const positionRequest = useAsyncAction(async () => {
    const center = await requestPosition();
    if (center) onCameraChange({ center, zoom: POSITION_ZOOM });
  });

  function toggleSelection(markerId: string): void {
    const index = Number(markerId);
    builder.selectWaypoint(index === selectedIndex ? null : index);
  }

  return (
    <>
      <MapCanvas
        accessibilityLabel={t('mapLabel')}
        camera={camera}
        insets={insets}
        lines={lines}
        markers={markers}
        position={coordinates}
        onPress={builder.handleMapPress}
        onMarkerPress={toggleSelection}
      />
      <Row style={[styles.controls, styles.editControls]}>
        {builder.canUndo && (
          <IconButton
            icon="arrow-undo"
            tone="surface"
            label={t('undo')}
            onPress={builder.undoEdit}
          />
        )}
        <ResetDraftButton builder={builder} />
      </Row>
      <Row style={[styles.controls, styles.cameraControls]}>
        {stages.length > 0 && (
          <IconButton
            icon="scan"
            tone="surface"
            label={t('map:showRoute')}
            onPress={() => onCameraChange(getDraftCamera(draft))}
          />
        )}
        <IconButton
          icon="locate"
          tone="surface"
          label={t('map:showPosition')}
          onPress={positionRequest.run}
        />
      </Row>
      <LocationAccessSheet {...accessSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: SPACING.md },
  editControls: { left: SPACING.lg },
  cameraControls: { right: SPACING.lg },
});
