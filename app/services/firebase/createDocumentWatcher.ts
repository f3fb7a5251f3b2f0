import type { AppError } from '@vieira/core';
import type { Query } from 'firebase/firestore';
import type * as z from 'zod';
import { watchQuery } from './watchQuery';

/** Starts a listener and returns the function that stops it. */
export type WatchList<Query, Item> = (
  query: Query,
  onData: (items: Item[]) => void,
  onError: (error: AppError) => void,
) => () => void;

/** Creates a listener for the query that `buildQuery` returns. Malformed documents are skipped. */
export function createDocumentWatcher<Parameter, Item>(
  schema: z.ZodType<Item>,
  buildQuery: (parameter: Parameter) => Query,
): WatchList<Parameter, Item> {
  return (parameter, onData, onError) =>
    watchQuery(
      buildQuery(parameter),
      ({ docs }) =>
        onData(docs.flatMap((snapshot) => schema.safeParse(snapshot.data()).data ?? [])),
      onError,
    );
}
