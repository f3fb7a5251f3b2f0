import type { Coordinates, Place } from '@vieira/core';
import { useMemo, useState } from 'react';
import type { MapItem } from '../../components/Map/mapItems';
import type { PlaceDraft } from '../../controllers/map/places';
import type { MapCamera, MapPin } from '../../services/map/MapView';
import { useServices } from '../useRuntime';
import type { DefaultView } from './useRouteLayers';

export type DraftPin = PlaceDraft & { kind: Place['type'] };

/** `item` and `draftPin` outlast their sheet, which needs them while it slides away. */
export interface MapSelection {
  camera: MapCamera;
  item: MapItem | null;
  draftPin: DraftPin | null;
  /** The pin whose sheet is open. */
  focusedPin: MapPin | null;
  moveCamera: (camera: MapCamera) => void;
  selectPin: (pinId: string, zoom?: number) => void;
  startDraft: (coordinates: Coordinates, zoom?: number) => void;
  setDraftType: (type: Place['type']) => void;
  closeSheet: () => void;
}

export function useMapSelection(items: readonly MapItem[], defaultView: DefaultView): MapSelection {
  const { createId } = useServices();
  const [pinId, setPinId] = useState<string | null>(null);
  const [draftPin, setDraftPin] = useState<DraftPin | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const item = useMemo(() => items.find(({ pin }) => pin.id === pinId) ?? null, [items, pinId]);
  const focusedPin = isSheetOpen ? (draftPin ?? item?.pin ?? null) : null;

  const [camera, moveCamera] = useState(defaultView.camera);
  const [viewKey, setViewKey] = useState(defaultView.key);
  if (viewKey !== defaultView.key) {
    setViewKey(defaultView.key);
    // Signing in can restore a walk elsewhere, which must not move the map away from a draft.
    if (!focusedPin) moveCamera(defaultView.camera);
  }

  function selectPin(nextPinId: string, zoom?: number): void {
    const center = items.find(({ pin }) => pin.id === nextPinId)?.pin.coordinates;
    if (!center) return;
    setDraftPin(null);
    setPinId(nextPinId);
    setIsSheetOpen(true);
    moveCamera({ center, zoom });
  }

  function startDraft(coordinates: Coordinates, zoom?: number): void {
    setPinId(null);
    setDraftPin({ id: createId(), kind: 'water', coordinates });
    setIsSheetOpen(true);
    moveCamera({ center: coordinates, zoom });
  }

  return {
    camera,
    item,
    draftPin,
    focusedPin,
    moveCamera,
    selectPin,
    startDraft,
    setDraftType: (kind) => setDraftPin((pin) => pin && { ...pin, kind }),
    closeSheet: () => setIsSheetOpen(false),
  };
}
