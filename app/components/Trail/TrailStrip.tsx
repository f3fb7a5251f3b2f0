import { MAP_COLORS } from '@vieira/core';
import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import type { NearbyPeople } from '../../hooks/trail/useNearbyPeople';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Avatar, Card, CountBadge, Icon, Row } from '../Common';
import { layOutStrip, type StripSlot } from './stripLayout';

const SLOT_WIDTH = 36;
const MIN_SLOT_COUNT = 7;
const TRACK_HEIGHT = 44;
const LINE_HEIGHT = 4;

function Marker({ count = 0, children }: { count?: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View>
      {children}
      <View style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

function SlotMarker({ slot, villageCount }: { slot: StripSlot; villageCount: number }) {
  const styles = useStyles();
  if (slot.kind === 'people') {
    const [nearestPerson] = slot.people;
    if (!nearestPerson) return null;
    return (
      <Marker count={slot.people.length > 1 ? slot.people.length : 0}>
        <Avatar name={nearestPerson.displayName} size={28} />
      </Marker>
    );
  }

  const isViewer = slot.kind === 'viewer';
  return (
    <Marker count={isViewer ? 0 : villageCount}>
      <View style={[styles.symbol, isViewer ? styles.viewer : styles.stageEnd]}>
        <Icon name={isViewer ? 'walk' : 'home'} size={18} color="onPrimary" />
      </View>
    </Marker>
  );
}

/** The route as a line, with the viewer, nearby pilgrims and the next stage end on it. */
export function TrailStrip({ nearby, viewerKm }: { nearby: NearbyPeople; viewerKm: number }) {
  const { t } = useTranslation('trail');
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const { lists, stageEnd } = nearby;
  const counts = mapValues(lists, ({ people }) => people.length);
  const slots = layOutStrip({
    slotCount: Math.max(MIN_SLOT_COUNT, Math.floor(width / SLOT_WIDTH)),
    viewerKm,
    stageEndKm: stageEnd?.kmAlong ?? null,
    ahead: lists.ahead.people,
    behind: lists.behind.people,
  });
  const slotWidth = width / slots.length;
  const getCenterX = (kind: StripSlot['kind']) =>
    (slots.findIndex((slot) => slot.kind === kind) + 0.5) * slotWidth;
  const viewerX = getCenterX('viewer');

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('strip.summary', counts)} onLayout={onLayout}>
        <View style={styles.line}>
          <View style={[styles.walkedLine, { width: viewerX }]} />
        </View>
        <Row gap="none" style={styles.track}>
          {slots.map((slot, index) => (
            <View key={index} style={styles.slot}>
              <SlotMarker slot={slot} villageCount={counts.village} />
            </View>
          ))}
        </Row>
        <Row gap="none" justify="space-between" style={{ paddingLeft: viewerX - slotWidth }}>
          <AppText
            variant="smallStrong"
            align="center"
            numberOfLines={1}
            style={{ minWidth: 2 * slotWidth }}
          >
            {t('strip.you')}
          </AppText>
          {stageEnd && (
            <AppText
              variant="smallStrong"
              align="center"
              numberOfLines={1}
              style={{ minWidth: 2 * (width - getCenterX('stageEnd')) }}
            >
              {stageEnd.name}
            </AppText>
          )}
        </Row>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingVertical: SPACING.md },
  track: { height: TRACK_HEIGHT },
  line: {
    position: 'absolute',
    top: (TRACK_HEIGHT - LINE_HEIGHT) / 2,
    left: 0,
    right: SLOT_WIDTH / 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  walkedLine: { height: LINE_HEIGHT, borderRadius: RADIUS.round, backgroundColor: colors.primary },
  slot: { flex: 1, alignItems: 'center' },
  badge: { position: 'absolute', top: -7, right: -5 },
  symbol: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center' },
  viewer: { borderRadius: RADIUS.round, backgroundColor: MAP_COLORS.position },
  stageEnd: { borderRadius: RADIUS.tile, backgroundColor: MAP_COLORS.remaining },
}));
