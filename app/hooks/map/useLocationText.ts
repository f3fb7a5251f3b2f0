import { locatePlace, type Coordinates, type Route } from '@vieira/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../useFormatter';

/** Five decimals resolve about one metre. Map apps read this format in every language. */
const COORDINATE_DECIMALS = 5;

/** Returns a text such as "Near Morgade · on the route", or the coordinates far from `route`. */
export function useLocationText(route: Route | null, [lon, lat]: Coordinates): string {
  const { t } = useTranslation(['map', 'common']);
  const { language, formatKm } = useFormatter();
  const location = useMemo(() => route && locatePlace(route, [lon, lat]), [route, lon, lat]);
  if (!route || !location || (location.villageName === null && !location.isNearRoute)) {
    return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lon.toFixed(COORDINATE_DECIMALS)}`;
  }

  const { villageName, isOnRoute, offsetM } = location;
  const areaText =
    villageName === null ? route.name[language] : t('common:nearVillage', { village: villageName });
  const offsetText = isOnRoute
    ? t('location.onRoute')
    : t('location.offRoute', { distance: formatKm(offsetM / 1000) });
  return `${areaText} · ${offsetText}`;
}
