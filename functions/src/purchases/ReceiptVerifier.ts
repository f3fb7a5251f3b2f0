// SKELETON(profile)
export type ReceiptVerifier = object;
