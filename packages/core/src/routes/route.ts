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

export const STAGE_WARNING_KINDS = ['closure', 'ferry', 'water', 'lodging', 'variant'] as const;

export interface StageWarning {
  kind: (typeof STAGE_WARNING_KINDS)[number];
  text: LocalizedText;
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
  /** Where waymarking on this stage is sparse or confusing. */
  sparseNote: LocalizedText | null;
  warnings: StageWarning[];
}

export interface Village extends RoutePoint {
  name: string;
}

/** `municipal` includes regional public hostels, and `parish` those of religious orders. */
export const HOSTEL_KINDS = ['municipal', 'parish', 'association', 'private'] as const;
type HostelKind = (typeof HOSTEL_KINDS)[number];

/** Null means that the value is not listed. */
export interface Hostel extends RoutePoint {
  /** Unique within a route. Routes that share a section list the same hostel under one id. */
  id: string;
  /** A hostel in a town between two stages belongs to the stage that ends there. */
  stageId: string;
  name: string;
  kind: HostelKind | null;
  villageName: string | null;
  beds: number | null;
  priceEur: number | null;
  /** True only when the hostel is listed as asking for a donation instead of a price. */
  isDonation: boolean;
  /** `MM-DD`, inclusive. */
  openFrom: string | null;
  openTo: string | null;
  phone: string | null;
  /** An http or https URL. */
  web: string | null;
  /** `YYYY-MM-DD` on which at least one field of the listing was checked. */
  checkedOn: string | null;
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
  hostelCount: number;
  productId: string | null;
  isCustom: boolean;
  lineAccuracy: 'surveyed' | 'approximate';
}

/** True for a catalog line that only approximates the waymarked path. */
export function isLineIllustrative({ lineAccuracy, isCustom }: RouteSummary): boolean {
  return lineAccuracy === 'approximate' && !isCustom;
}

export const DIFFICULTY_LEVELS = ['easy', 'moderate', 'hard'] as const;

export interface RouteGuide {
  character: LocalizedText;
  difficulty: { level: (typeof DIFFICULTY_LEVELS)[number]; text: LocalizedText };
  season: LocalizedText;
  gettingThere: LocalizedText;
  /** Where waymarking is sparse on the route as a whole. Null when there is no such report. */
  sparseNote: LocalizedText | null;
}

/** Every list is sorted by `kmAlong`. */
export interface Route extends RouteSummary {
  /** Null for custom routes. */
  guide: RouteGuide | null;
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
  /** Credit lines that the data licences require, worded as their publishers ask. */
  listAttributions: () => readonly string[];
}
