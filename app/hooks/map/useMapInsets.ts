import { clamp } from 'es-toolkit';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PIN_SIZE } from '../../services/map/pinStyles';
import { useLayoutSize } from '../useLayoutSize';

/** Measures what covers the map: the top bar or, in its place, a pin's sheet. */
export function useMapInsets(isSheetOpen: boolean) {
  const safeAreaTop = useSafeAreaInsets().top;
  const windowHeight = useWindowDimensions().height;
  const map = useLayoutSize();
  const topBar = useLayoutSize();
  const sheet = useLayoutSize();

  const tabBarHeight = windowHeight - map.height;
  // The camera centres the tip of a pin, so the pin's own height counts as covered.
  const top = isSheetOpen ? safeAreaTop + PIN_SIZE.height : topBar.height;
  const bottom = isSheetOpen
    ? clamp(sheet.height - tabBarHeight, 0, Math.max(map.height - top, 0))
    : 0;

  return {
    insets: useMemo(() => ({ top, bottom }), [top, bottom]),
    onMapLayout: map.onLayout,
    onTopBarLayout: topBar.onLayout,
    onSheetLayout: sheet.onLayout,
  };
}
