// SKELETON(walk)
export type HealthStore = object;
