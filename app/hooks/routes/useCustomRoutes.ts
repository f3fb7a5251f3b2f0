import type { RouteSummary } from '@vieira/core';
import { orderBy } from 'es-toolkit';
import { expandCustomRoute } from '../../controllers/session/findRoute';
import { useRecords } from '../useRecords';

/** Returns the user's routes that are not archived, newest first. */
export function useCustomRoutes(): RouteSummary[] {
  const records = useRecords('routes').filter((record) => !record.isArchived);
  return orderBy(records, ['createdAt'], ['desc']).map(expandCustomRoute);
}
