import { useEffect, useRef } from 'react';

import { CAMERA_DURATION_MS, getCameraTarget, NO_INSETS, type CameraTarget } from './cameraTarget';
import type { MapCamera, MapViewProps } from './MapView';

export type MoveCamera = (target: CameraTarget, durationMs: number) => void;

/**
 * Calls `moveCamera` when `camera` or `insets` change; pass undefined until the map is ready.
 * Returns the gesture handler. After a gesture, only a new `camera` moves the map.
 */
export function useCameraSync(
  { camera, insets: { top, bottom } = NO_INSETS, onGesture }: MapViewProps,
  moveCamera: MoveCamera | undefined,
): () => void {
  const appliedCameraRef = useRef<MapCamera | null>(null);
  const isAnimatedRef = useRef(false);
  const isMovedByGestureRef = useRef(false);

  useEffect(() => {
    const appliedCamera = appliedCameraRef.current;
    if (!moveCamera || (camera === appliedCamera && isMovedByGestureRef.current)) return;
    if (appliedCamera && camera !== appliedCamera) isAnimatedRef.current = true;
    appliedCameraRef.current = camera;
    isMovedByGestureRef.current = false;
    const durationMs = isAnimatedRef.current ? CAMERA_DURATION_MS : 0;
    moveCamera(getCameraTarget(camera, { top, bottom }), durationMs);
  }, [camera, top, bottom, moveCamera]);

  return () => {
    isMovedByGestureRef.current = true;
    onGesture?.();
  };
}
