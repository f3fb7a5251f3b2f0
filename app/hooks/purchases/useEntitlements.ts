import type { User } from '@vieira/core';
import { useUser } from '../useSession';

/** Empty for a guest. */
export function useEntitlements(): User['entitlements'] {
  return useUser()?.entitlements ?? [];
}
