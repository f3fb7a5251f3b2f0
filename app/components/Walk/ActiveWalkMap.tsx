import { useNavigation } from '@react-navigation/native';
import type { WalkDay } from '@vieira/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import type { Session } from '../../controllers/session/Session';
import type { MapCamera } from '../../services/map/MapView';
import { Column, IconButton, MapCanvas, Pill, Row } from '../Common';
import { getSectionCamera } from '../Map/routeLayers';
import { PostSheet } from '../Trail/PostSheet';
import { ActiveWalkMenu } from './ActiveWalkMenu';
import { EmergencySheet } from './EmergencySheet';
import { useWalkMapLayers } from './useWalkMapLayers';
import { WalkStatusPill } from './WalkStatusPill';

const FOLLOW_ZOOM = 12.5;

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
  const { lines, pins, markers } = useWalkMapLayers(day);
  const { camera, stopFollowing, startFollowing } = useFollowCamera(day);
  const [postId, setPostId] = useState<string | null>(null);
  const [isEmergencyOpen, setIsEmergencyOpen] = useState(false);

  const openPin = useCallback(
    (pinId: string) => {
      const kind = pins.find(({ id }) => id === pinId)?.kind;
      if (kind === 'post') setPostId(pinId);
      if (kind === 'hostel')
        navigation.navigate('HostelDetail', { routeId: route.id, hostelId: pinId });
    },
    [navigation, pins, route.id],
  );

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
        {route.lineAccuracy === 'approximate' && !route.isCustom && (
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
          onPress={() => setIsEmergencyOpen(true)}
        />
        <IconButton
          icon="navigate"
          tone="surface"
          label={t('active.recenter')}
          onPress={startFollowing}
        />
      </Row>
      <EmergencySheet
        route={route}
        isOpen={isEmergencyOpen}
        onClose={() => setIsEmergencyOpen(false)}
      />
      <PostSheet postId={postId} onClose={() => setPostId(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: { paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  mapActions: { position: 'absolute', right: SPACING.lg, bottom: RADIUS.cover + SPACING.md },
});
