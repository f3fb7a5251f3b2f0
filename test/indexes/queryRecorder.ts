import { CollectionReference, Query } from 'firebase-admin/firestore';
import type * as webSdk from 'firebase/firestore';

export interface Constraint {
  fieldPath: string;
  /** The operator of a `where` call, or the direction of an `orderBy` call. */
  operator: webSdk.WhereFilterOp | webSdk.OrderByDirection;
}

export interface QueryShape {
  collection: string;
  constraints: Constraint[];
}

const shapes = new Map<object, QueryShape>();
const extendedQueries = new Set<object>();
const stackTraces: string[] = [];

function createConstraint(field: unknown, operator: Constraint['operator']): Constraint {
  stackTraces.push(String(new Error().stack));
  // `documentId()` is the only field that a query here does not name by a string.
  return { fieldPath: typeof field === 'string' ? field : '__name__', operator };
}

/** `parent` is the name of a collection, or the recorded query that `query` extends. */
function recordQuery<Result extends object>(
  query: Result,
  parent: string | object,
  constraints: Constraint[],
): Result {
  const parentShape =
    typeof parent === 'string' ? { collection: parent, constraints: [] } : shapes.get(parent);
  if (!parentShape)
    throw new Error('Call where and orderBy on a collection, before any other query method');
  if (typeof parent !== 'string') extendedQueries.add(parent);
  shapes.set(query, { ...parentShape, constraints: [...parentShape.constraints, ...constraints] });
  return query;
}

/** Returns a replacement for the full or the lite web SDK that records each query. */
export function recordWebQueries(sdk: typeof webSdk): object {
  const constraints = new Map<object, Constraint>();
  return {
    ...sdk,
    where(field: string, operator: webSdk.WhereFilterOp, value: unknown) {
      const filter = sdk.where(field, operator, value);
      constraints.set(filter, createConstraint(field, operator));
      return filter;
    },
    orderBy(field: string, direction: webSdk.OrderByDirection = 'asc') {
      const ordering = sdk.orderBy(field, direction);
      constraints.set(ordering, createConstraint(field, direction));
      return ordering;
    },
    query: (parent: webSdk.Query, ...parts: webSdk.QueryConstraint[]) =>
      recordQuery(
        sdk.query(parent, ...parts),
        parent instanceof sdk.CollectionReference ? parent.id : parent,
        parts.flatMap((part) => constraints.get(part) ?? []),
      ),
  };
}

type QueryMethod = (
  this: Query,
  field: unknown,
  operator?: Constraint['operator'],
  value?: unknown,
) => Query;

/** Records each query that the Admin SDK builds from now on. */
export function recordAdminQueries(): void {
  const prototype = Query.prototype as unknown as Record<'where' | 'orderBy', QueryMethod>;
  for (const methodName of ['where', 'orderBy'] as const) {
    const originalMethod = prototype[methodName];
    prototype[methodName] = function callAndRecord(field, operator = 'asc', value) {
      return recordQuery(
        originalMethod.call(this, field, operator, value),
        this instanceof CollectionReference ? this.id : this,
        [createConstraint(field, operator)],
      );
    };
  }
}

/** Omits the intermediate queries from which others were built. */
export function listRecordedShapes(): QueryShape[] {
  return [...shapes].filter(([query]) => !extendedQueries.has(query)).map(([, shape]) => shape);
}

/** `sourceLine` is `path:lineNumber`. */
export function isLineRecorded(sourceLine: string): boolean {
  return stackTraces.some((stackTrace) => stackTrace.includes(`${sourceLine}:`));
}
