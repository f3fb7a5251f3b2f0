import type { Catalog, RouteSummary } from '../routes';

export const UNLIMITED_PRODUCT_ID = 'unlimited';

export function listProductIds(catalog: Catalog): string[] {
  return [UNLIMITED_PRODUCT_ID, ...catalog.listRoutes().flatMap((route) => route.productId ?? [])];
}

export function isProductUnlocked(productId: string, entitlements: readonly string[]): boolean {
  return entitlements.includes(productId) || entitlements.includes(UNLIMITED_PRODUCT_ID);
}

export function isRouteLocked(
  { productId }: Pick<RouteSummary, 'productId'>,
  entitlements: readonly string[],
): boolean {
  return productId !== null && !isProductUnlocked(productId, entitlements);
}
