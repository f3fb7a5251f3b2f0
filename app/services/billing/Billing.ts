// SKELETON(profile)
export type Billing = object;
