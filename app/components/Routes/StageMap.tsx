import { useNavigation } from '@react-navigation/native';
import {
  getCoordinates,
  getPointAtKm,
  listStageHostels,
  type Route,
  type Stage,
} from '@vieira/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildSectionLines,
  buildStageMarkers,
  createHostelPin,
  getSectionCamera,
} from '../Map/routeLayers';
import { HeroMap } from './HeroMap';

interface StageMapProps {
  route: Route;
  stage: Stage;
  /** Adds a marker at this position along the route. */
  cursorKm: number | null;
}

function createStageLayers(route: Route, stage: Stage) {
  return {
    camera: getSectionCamera(route, stage),
    lines: buildSectionLines(route, stage),
    pins: listStageHostels(route, stage).map(createHostelPin),
  };
}

export function StageMap({ route, stage, cursorKm }: StageMapProps) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const layers = useMemo(() => createStageLayers(route, stage), [route, stage]);
  const markers = buildStageMarkers(route, [stage]);
  if (cursorKm !== null) {
    const coordinates = getCoordinates(getPointAtKm(route.line, cursorKm));
    markers.push({ id: 'cursor', isHighlighted: true, coordinates });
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
