import type { Bounds, Coordinates } from '@vieira/core';
import type { ComponentType } from 'react';

/** Mapbox's logo and attribution occupy this height in the corners above the bottom inset. */
export const ATTRIBUTION_HEIGHT = 36;

export interface MapLine {
  id: string;
  /** `walked` is the primary colour, which also draws a route that is only being browsed. */
  style: 'walked' | 'remaining';
  coordinates: Coordinates[];
}

export type MapPinKind = 'hostel' | 'water' | 'food' | 'shelter' | 'other' | 'photo' | 'post';

/** A teardrop pin. Pins cluster at low zoom levels, except highlighted ones. */
export interface MapPin {
  id: string;
  kind: MapPinKind;
  coordinates: Coordinates;
  /** A cluster that contains one of the user's places takes its look. */
  isOwnPlace?: boolean;
  isHighlighted?: boolean;
}

/** A ring on the line with an optional label: a stage end, an overnight stop or a waypoint. */
export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  label?: string;
  isHighlighted?: boolean;
}

/** Without `zoom`, the map keeps its current zoom. */
export type MapCamera = { bounds: Bounds } | { center: Coordinates; zoom?: number };

export interface MapViewProps {
  accessibilityLabel: string;
  /** The map moves whenever the identity of this object changes. */
  camera: MapCamera;
  /** Heights covered by other views. The camera and the attribution stay clear of them. */
  insets?: { top: number; bottom: number };
  lines?: readonly MapLine[];
  pins?: readonly MapPin[];
  markers?: readonly MapMarker[];
  /** The blue dot. */
  position?: Coordinates | null;
  /** Defaults to true. A map that is not interactive passes touches to its parent. */
  isInteractive?: boolean;
  onPress?: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  onPinPress?: (pinId: string) => void;
  onMarkerPress?: (markerId: string) => void;
  /** Called when a gesture, not `camera`, moves the map. */
  onGesture?: () => void;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;
