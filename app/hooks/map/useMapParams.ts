import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { TabParamList } from '../../navigation/types';

interface MapParamHandlers {
  onRouteRequest: (routeId: string) => void;
  onPlaceRequest: (placeId: string) => void;
}

/** Handles the Map tab's parameters and clears them, so that the same request works again. */
export function useMapParams({ onRouteRequest, onPlaceRequest }: MapParamHandlers): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Map'>>();
  const { routeId, placeId } = useRoute<RouteProp<TabParamList, 'Map'>>().params ?? {};

  const handleParams = useEffectEvent(() => {
    if (routeId) onRouteRequest(routeId);
    if (placeId) onPlaceRequest(placeId);
    navigation.setParams({ routeId: undefined, placeId: undefined });
  });

  useEffect(() => {
    if (routeId ?? placeId) handleParams();
  }, [routeId, placeId]);
}
