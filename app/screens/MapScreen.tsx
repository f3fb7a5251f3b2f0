import type { Coordinates } from '@vieira/core';
import { without, xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, MapCanvas } from '../components/Common';
import { MapActions } from '../components/Map/MapActions';
import { listVisiblePins, type MapCategory } from '../components/Map/mapItems';
import { MapTopBar } from '../components/Map/MapTopBar';
import { PinSheet } from '../components/Map/PinSheet';
import { getRouteSection, getSectionCamera } from '../components/Map/routeLayers';
import { AddPlaceSheet } from '../components/Places/AddPlaceSheet';
import { LocationAccessSheet } from '../components/Walk/LocationAccessSheet';
import { useMapInsets } from '../hooks/map/useMapInsets';
import { useMapItems } from '../hooks/map/useMapItems';
import { useMapParams } from '../hooks/map/useMapParams';
import { useMapRoute } from '../hooks/map/useMapRoute';
import { useMapSelection } from '../hooks/map/useMapSelection';
import { useRouteLayers } from '../hooks/map/useRouteLayers';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFormatter } from '../hooks/useFormatter';
import { useServices } from '../hooks/useRuntime';
import { useDevicePosition } from '../hooks/walk/useDevicePosition';
import { useStableCallback } from '../services/map/useStableCallback';

const STREET_ZOOM = 14;

export function MapScreen() {
  const { t } = useTranslation('map');
  const { language } = useFormatter();
  const { device } = useServices();
  const { coordinates: position, requestPosition, accessSheet } = useDevicePosition();
  const { route, walk, selectRoute } = useMapRoute();
  const { lines, markers, defaultView } = useRouteLayers(route, walk);
  const items = useMapItems(route);
  const selection = useMapSelection(items, defaultView);
  const { item, draftPin, focusedPin } = selection;
  const isSheetOpen = focusedPin !== null;
  const { insets, onMapLayout, onTopBarLayout, onSheetLayout } = useMapInsets(isSheetOpen);
  const [hiddenCategories, setHiddenCategories] = useState<MapCategory[]>([]);
  const pins = useMemo(
    () => listVisiblePins(items, hiddenCategories, focusedPin),
    [items, hiddenCategories, focusedPin],
  );

  function showRoute(routeId: string): void {
    if (routeId === route.id) selection.moveCamera(getSectionCamera(route, getRouteSection(route)));
    else selectRoute(routeId);
  }

  function startPlace(coordinates: Coordinates, zoom?: number): void {
    setHiddenCategories((categories) => without(categories, 'places'));
    selection.startDraft(coordinates, zoom);
  }

  const positionRequest = useAsyncAction(async (onPosition: (coordinates: Coordinates) => void) => {
    const coordinates = await requestPosition();
    if (coordinates) onPosition(coordinates);
  });
  const handlePinPress = useStableCallback((pinId: string) => selection.selectPin(pinId));
  const handleLongPress = useStableCallback((coordinates: Coordinates) => {
    device.playHaptic('impact');
    startPlace(coordinates);
  });
  useMapParams({
    onRouteRequest: showRoute,
    onPlaceRequest: (placeId) => selection.selectPin(placeId, STREET_ZOOM),
  });

  const sheetProps = {
    route,
    isOpen: isSheetOpen,
    onClose: selection.closeSheet,
    isBackdropClear: true,
    onLayout: onSheetLayout,
  };
  return (
    <Column fill onLayout={onMapLayout}>
      <MapCanvas
        accessibilityLabel={t('label', { name: route.name[language] })}
        camera={selection.camera}
        insets={insets}
        lines={lines}
        markers={markers}
        pins={pins}
        position={position}
        onPinPress={handlePinPress}
        onLongPress={handleLongPress}
      />
      {!isSheetOpen && (
        <>
          <MapTopBar
            route={route}
            hiddenCategories={hiddenCategories}
            onToggleCategory={(category) => setHiddenCategories(xor(hiddenCategories, [category]))}
            onSelectRoute={showRoute}
            onLayout={onTopBarLayout}
          />
          <MapActions
            hasLongPressHint={!items.some(({ category }) => category === 'places')}
            isLocating={positionRequest.isRunning}
            onShowRoute={() => showRoute(route.id)}
            onShowPosition={() =>
              positionRequest.run((center) => selection.moveCamera({ center, zoom: STREET_ZOOM }))
            }
            onAddPlace={() => positionRequest.run((center) => startPlace(center, STREET_ZOOM))}
          />
        </>
      )}
      {item && <PinSheet key={item.pin.id} {...sheetProps} item={item} />}
      {draftPin && (
        <AddPlaceSheet {...sheetProps} draftPin={draftPin} onTypeChange={selection.setDraftType} />
      )}
      <LocationAccessSheet {...accessSheet} />
    </Column>
  );
}
