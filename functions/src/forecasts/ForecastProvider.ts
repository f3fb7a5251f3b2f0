// SKELETON(guide)
export type ForecastProvider = object;
