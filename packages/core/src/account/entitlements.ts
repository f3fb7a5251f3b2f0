import type { RouteSummary } from '../routes';

export const UNLIMITED_PRODUCT_ID = 'unlimited';

export function isRouteLocked(
  { productId }: Pick<RouteSummary, 'productId'>,
  entitlements: readonly string[],
): boolean {
  if (productId === null) return false;
  return !entitlements.includes(productId) && !entitlements.includes(UNLIMITED_PRODUCT_ID);
}
