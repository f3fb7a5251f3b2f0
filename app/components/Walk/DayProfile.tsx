import {
  estimateRemainingMs,
  getStageDurationMs,
  MINUTE_MS,
  SECOND_MS,
  type WalkDay,
} from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { AppText, Column, ElevationChart, Row } from '../Common';

const ARRIVAL_DISTANCE_KM = 0.1;
/** An estimate to the minute would claim a precision that it does not have. */
const ESTIMATE_STEP_MS = 5 * MINUTE_MS;

function roundEstimate(timeMs: number): number {
  return Math.ceil(timeMs / ESTIMATE_STEP_MS) * ESTIMATE_STEP_MS;
}

/** The day's elevation profile with the walker's position, the km left and the arrival estimate. */
export function DayProfile({ day }: { day: WalkDay }) {
  const { route, stage, start, destination, kmAlong, remainingKm } = day;
  const { t } = useTranslation('walk');
  const { formatKm, formatTime, formatDuration } = useFormatter();
  const now = useNow(5 * SECOND_MS);
  const remainingMs = estimateRemainingMs(remainingKm, {
    distanceKm: stage?.distanceKm ?? 0,
    durationMs: stage ? getStageDurationMs(stage, now) : 0,
  });
  const time = stage
    ? formatTime(roundEstimate(now + remainingMs))
    : formatDuration(roundEstimate(remainingMs));
  const place = destination.name;
  const distanceText = t('distanceTo', { distance: formatKm(remainingKm), place });

  return (
    <Column gap="xs">
      {destination.kmAlong > start.kmAlong && (
        <ElevationChart
          line={route.line}
          startKm={start.kmAlong}
          endKm={destination.kmAlong}
          height={56}
          markerKm={stage && kmAlong}
          showsProgress
        />
      )}
      <Row wrap gap="xs" justify="space-between">
        <AppText variant="small" color="textMuted">
          {start.name}
        </AppText>
        <AppText variant="smallStrong" color="textMuted">
          {remainingKm < ARRIVAL_DISTANCE_KM
            ? t('active.arrived', { place })
            : `${distanceText} · ${t('active.about', { time })}`}
        </AppText>
      </Row>
    </Column>
  );
}
