import { isRouteLocked, type RouteSummary } from '@vieira/core';
import { useUser } from '../useSession';

export function useIsRouteLocked(route: RouteSummary | null): boolean {
  const entitlements = useUser()?.entitlements ?? [];
  return route !== null && isRouteLocked(route, entitlements);
}
