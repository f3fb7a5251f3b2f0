import { locatePlace, type Place, type Route } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { addPlace } from '../../controllers/map/places';
import { useLocationText } from '../../hooks/map/useLocationText';
import type { DraftPin } from '../../hooks/map/useMapSelection';
import { useCurrentWalk, useRouteById } from '../../hooks/useRecords';
import type { MapSheetControl } from '../Map/MapSheetControl';
import { PlaceFormSheet } from './PlaceFormSheet';

interface AddPlaceSheetProps extends MapSheetControl {
  draftPin: DraftPin;
  /** The route on the map, which need not be the route of the current walk. */
  route: Route;
  onTypeChange: (type: Place['type']) => void;
}

export function AddPlaceSheet({ draftPin, route, ...sheetProps }: AddPlaceSheetProps) {
  const { t } = useTranslation('map');
  const walkRoute = useRouteById(useCurrentWalk()?.routeId);
  const locationText = useLocationText(route, draftPin.coordinates);
  return (
    <PlaceFormSheet
      key={draftPin.id}
      {...sheetProps}
      title={t('form.addTitle')}
      subtitle={locationText}
      defaultValues={{ name: '', type: draftPin.kind, note: '' }}
      isShared={walkRoute !== null && locatePlace(walkRoute, draftPin.coordinates).isNearRoute}
      onSave={(session, details) => addPlace(session, draftPin, details)}
    />
  );
}
