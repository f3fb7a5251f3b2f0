import type { Hostel, Route } from '@vieira/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSectionLines, createHostelPin } from '../Map/routeLayers';
import { HeroMap } from '../Routes/HeroMap';

const ZOOM = 12.5;
/** The length of the route line that is drawn on each side of the hostel. */
const LINE_MARGIN_KM = 15;

function createHostelLayers(route: Route, hostel: Hostel) {
  const pin = { ...createHostelPin(hostel), isHighlighted: true };
  const section = {
    startKm: Math.max(hostel.kmAlong - LINE_MARGIN_KM, 0),
    endKm: Math.min(hostel.kmAlong + LINE_MARGIN_KM, route.totalKm),
  };
  return {
    camera: { center: pin.coordinates, zoom: ZOOM },
    lines: buildSectionLines(route, section),
    pins: [pin],
  };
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
