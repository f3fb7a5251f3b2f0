import { getCoordinates, sliceLine, type Coordinates, type Hostel, type Route } from '@vieira/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapLine, MapPin } from '../../services/map/MapView';
import { HeroMap } from '../Routes/HeroMap';

const ZOOM = 13;
/** The length of the route line that is drawn on each side of the hostel. */
const LINE_MARGIN_KM = 15;

function createHostelLayers(route: Route, { id, lon, lat, kmAlong }: Hostel) {
  const center: Coordinates = [lon, lat];
  const section = sliceLine(
    route.line,
    Math.max(kmAlong - LINE_MARGIN_KM, 0),
    Math.min(kmAlong + LINE_MARGIN_KM, route.totalKm),
  );
  const lines: MapLine[] = [
    { id: route.id, style: 'walked', coordinates: section.map(getCoordinates) },
  ];
  const pins: MapPin[] = [{ id, kind: 'hostel', coordinates: center, isHighlighted: true }];
  return { camera: { center, zoom: ZOOM }, lines, pins };
}

export function HostelMap({ route, hostel }: { route: Route; hostel: Hostel }) {
  const { t } = useTranslation('routes');
  const layers = useMemo(() => createHostelLayers(route, hostel), [route, hostel]);
  return (
    <HeroMap
      {...layers}
      route={route}
      accessibilityLabel={t('hostel.map', { name: hostel.name })}
    />
  );
}
