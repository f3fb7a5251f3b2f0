import { useNavigation } from '@react-navigation/native';
import { isLineIllustrative, type WalkDay } from '@vieira/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import type { Session } from '../../controllers/session/Session';
import { useWalkMapLayers } from '../../hooks/walk/useWalkMapLayers';
import { ATTRIBUTION_HEIGHT, type MapCamera } from '../../services/map/MapView';
import { Column, IconButton, MapCanvas, Pill, Row } from '../Common';
import { PinSheet } from '../Map/PinSheet';
import { getSectionCamera } from '../Map/routeLayers';
import { ActiveWalkMenu } from './ActiveWalkMenu';
import { EmergencySheet } from './EmergencySheet';
import { WalkStatusPill } from './WalkStatusPill';

const FOLLOW_ZOOM = 12;

/** Follows the walker, or frames the day before the first fix, until a gesture moves the map. */
function useFollowCamera({ route, stage, start, destination }: WalkDay) {
  const center = stage?.position?.coordinates;
  const { kmAlong: startKm } = start;
  const { kmAlong: endKm } = destination;
  const [frozenCamera, setFrozenCamera] = useState<MapCamera | null>(null);
  const camera = useMemo(
    () =>
      frozenCamera ??
      (center ? { center, zoom: FOLLOW_ZOOM } : getSectionCamera(route, { startKm, endKm })),
    [frozenCamera, center, route, startKm, endKm],
  );
  const stopFollowing = useCallback(() => setFrozenCamera(camera), [camera]);
  return { camera, stopFollowing, startFollowing: () => setFrozenCamera(null) };
}

/** The map of the Active walk screen with the controls that float over it. */
export function ActiveWalkMap({ session, day }: { session: Session; day: WalkDay }) {
  const { route, stage } = day;
  const { t } = useTranslation(['walk', 'routes']);
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const insets = useMemo(
    () => ({ top: paddingTop + MIN_TOUCH_SIZE, bottom: RADIUS.cover }),
    [paddingTop],
  );
  const { lines, items, pins, markers } = useWalkMapLayers(day);
  const { camera, stopFollowing, startFollowing } = useFollowCamera(day);
  const [selectedPinId, setSelectedPinId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'pin' | 'emergency' | null>(null);
  const selectedItem = items.find(({ pin }) => pin.id === selectedPinId);
  const closeSheet = () => setOpenSheet(null);
  const openPin = useCallback((pinId: string) => {
    setSelectedPinId(pinId);
    setOpenSheet('pin');
  }, []);

  return (
    <View style={styles.container}>
      <MapCanvas
        accessibilityLabel={t('active.map')}
        camera={camera}
        insets={insets}
        lines={lines}
        pins={pins}
        markers={markers}
        position={stage?.position?.coordinates}
        onGesture={stopFollowing}
        onPinPress={openPin}
      />
      <Column gap="xs" style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop }]}>
        <Row justify="space-between" style={styles.passThrough}>
          <IconButton
            icon="chevron-down"
            tone="surface"
            label={t('active.minimize')}
            onPress={() => navigation.goBack()}
          />
          <WalkStatusPill day={day} />
          <ActiveWalkMenu session={session} day={day} />
        </Row>
        {isLineIllustrative(route) && (
          <Row justify="center" style={styles.passThrough}>
            <Pill
              tone="surface"
              icon="information-circle"
              label={t('routes:stage.notForNavigation')}
            />
          </Row>
        )}
      </Column>
      <Row style={styles.mapActions}>
        <IconButton
          icon="medkit"
          tone="danger"
          label={t('emergency.title')}
          onPress={() => setOpenSheet('emergency')}
        />
        <IconButton
          icon="navigate"
          tone="surface"
          label={t('active.recenter')}
          onPress={startFollowing}
        />
      </Row>
      <EmergencySheet route={route} isOpen={openSheet === 'emergency'} onClose={closeSheet} />
      {selectedItem && (
        <PinSheet
          key={selectedPinId}
          item={selectedItem}
          route={route}
          isOpen={openSheet === 'pin'}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: { paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  mapActions: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: RADIUS.cover + ATTRIBUTION_HEIGHT + SPACING.xs,
  },
});
