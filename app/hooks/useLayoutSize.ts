import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Measures the view that receives `onLayout`. Both sizes are 0 until the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A covered screen reports a zero size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return { ...size, onLayout };
}
