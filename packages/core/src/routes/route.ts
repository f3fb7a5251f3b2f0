import type { LocalizedText } from '../common';
import type { RouteLine } from '../geometry';

export const CATALOG_ROUTE_IDS = [
  'frances',
  'portugues',
  'norte',
  'primitivo',
  'ingles',
  'plata',
  'aragones',
  'finisterre',
  'este',
  'le-puy',
] as const;
export type CatalogRouteId = (typeof CATALOG_ROUTE_IDS)[number];

/** A position on or beside a route. */
export interface RoutePoint {
  lon: number;
  lat: number;
  kmAlong: number;
}

/** A stage's line and elevation are `sliceLine(route.line, startKm, endKm)`. */
export interface Stage {
  /** `${routeId}-${order}` */
  id: string;
  routeId: string;
  /** 1-based. */
  order: number;
  startName: string;
  endName: string;
  startKm: number;
  endKm: number;
  km: number;
  /** Null when the line has no elevation. */
  ascentM: number | null;
  descentM: number | null;
  sparseNote: LocalizedText | null;
}

export interface Village extends RoutePoint {
  name: string;
}

/** Null means that the value is not listed. */
export interface Hostel extends RoutePoint {
  id: string;
  stageId: string;
  name: string;
  villageName: string | null;
  beds: number | null;
  priceEur: number | null;
  /** `MM-DD`, inclusive. */
  openFrom: string | null;
  openTo: string | null;
  phone: string | null;
  web: string | null;
}

export interface Amenity extends RoutePoint {
  type: 'water' | 'food';
  name: string | null;
}

export interface RouteSummary {
  id: string;
  name: LocalizedText;
  startName: string;
  endName: string;
  totalKm: number;
  stageCount: number;
  productId: string | null;
  isCustom: boolean;
  lineAccuracy: 'surveyed' | 'approximate';
}

/** Every list is sorted by `kmAlong`. */
export interface Route extends RouteSummary {
  line: RouteLine;
  stages: Stage[];
  villages: Village[];
  hostels: Hostel[];
  amenities: Amenity[];
}

export interface Catalog {
  /** Parses no geometry. */
  listRoutes: () => readonly RouteSummary[];
  /** Parses the route on first use and returns the same object afterwards. */
  getRoute: (routeId: string) => Route | null;
}
