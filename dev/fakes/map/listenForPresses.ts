import { debounce } from 'es-toolkit';
import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent, Point } from 'maplibre-gl';

const LONG_PRESS_DURATION_MS = 500;
const LONG_PRESS_CANCEL_EVENTS = [
  'mouseup',
  'mouseout',
  'touchend',
  'touchcancel',
  'dragstart',
] as const;

export interface PressListeners {
  onPress: (point: Point) => void;
  onLongPress: (point: Point) => void;
}

/** MapLibre has no long-press event. The click that ends a long press is not reported. */
export function listenForPresses(
  map: MapLibreMap,
  { onPress, onLongPress }: PressListeners,
): () => void {
  let isLongPress = false;
  const scheduleLongPress = debounce((point: Point) => {
    isLongPress = true;
    onLongPress(point);
  }, LONG_PRESS_DURATION_MS);

  function handlePressStart(event: MapMouseEvent | MapTouchEvent) {
    isLongPress = false;
    const isPrimary =
      'points' in event ? event.points.length === 1 : event.originalEvent.button === 0;
    if (isPrimary) scheduleLongPress(event.point);
    else scheduleLongPress.cancel();
  }

  const subscriptions = [
    map.on('mousedown', handlePressStart),
    map.on('touchstart', handlePressStart),
    ...LONG_PRESS_CANCEL_EVENTS.map((type) => map.on(type, scheduleLongPress.cancel)),
    map.on('touchend', ({ originalEvent }) => {
      // The emulated click would hit the backdrop of a sheet that the long press opened.
      if (isLongPress && originalEvent.cancelable) originalEvent.preventDefault();
    }),
    map.on('click', ({ point }) => {
      if (!isLongPress) onPress(point);
    }),
  ];
  return () => {
    scheduleLongPress.cancel();
    subscriptions.forEach((subscription) => subscription.unsubscribe());
  };
}
