import { useNavigation } from '@react-navigation/native';
import {
  getBounds,
  getCoordinates,
  getPointAtKm,
  getStageEndCoordinates,
  listStageHostels,
  sliceLine,
  type Route,
  type Stage,
} from '@vieira/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapLine, MapMarker, MapPin } from '../../services/map/MapView';
import { HeroMap } from './HeroMap';

interface StageMapProps {
  route: Route;
  stage: Stage;
  /** Adds a marker at this position along the route. */
  cursorKm: number | null;
}

function createStageLayers(route: Route, stage: Stage) {
  const coordinates = sliceLine(route.line, stage.startKm, stage.endKm).map(getCoordinates);
  const lines: MapLine[] = [{ id: stage.id, style: 'walked', coordinates }];
  const pins = listStageHostels(route, stage).map(({ id, lon, lat }): MapPin => ({
    id,
    kind: 'hostel',
    coordinates: [lon, lat],
  }));
  return { camera: { bounds: getBounds(coordinates) }, lines, pins };
}

export function StageMap({ route, stage, cursorKm }: StageMapProps) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const layers = useMemo(() => createStageLayers(route, stage), [route, stage]);
  const getPosition = (kmAlong: number) => getCoordinates(getPointAtKm(route.line, kmAlong));
  const markers: MapMarker[] = [
    { id: 'start', label: stage.startName, coordinates: getPosition(stage.startKm) },
    { id: 'end', label: stage.endName, coordinates: getStageEndCoordinates(route, stage) },
  ];
  if (cursorKm !== null) {
    markers.push({ id: 'cursor', isHighlighted: true, coordinates: getPosition(cursorKm) });
  }
  return (
    <HeroMap
      {...layers}
      route={route}
      markers={markers}
      accessibilityLabel={t('stage.map', { name: stage.endName })}
      onPinPress={(hostelId) =>
        navigation.navigate('HostelDetail', { routeId: route.id, hostelId })
      }
    />
  );
}
