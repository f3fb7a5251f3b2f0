import { isRouteLocked, type RouteSummary } from '@vieira/core';
import { useEntitlements } from '../purchases/useEntitlements';

export function useIsRouteLocked(route: RouteSummary | null): boolean {
  const entitlements = useEntitlements();
  return route !== null && isRouteLocked(route, entitlements);
}
