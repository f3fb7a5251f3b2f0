import { sortBy, uniq } from 'es-toolkit';
import type { Constraint, QueryShape } from './queryRecorder';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

/** An entry of `indexes` in firestore.indexes.json. */
interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

const isEquality = ({ operator }: Constraint) =>
  ['==', 'in', 'array-contains', 'array-contains-any'].includes(operator);
const isOrdering = ({ operator }: Constraint) => operator === 'asc' || operator === 'desc';

/** Firestore appends the other inequality fields and then the id, in the last direction given. */
function listOrderings(constraints: Constraint[]): Constraint[] {
  const explicitOrderings = constraints.filter(isOrdering);
  const operator = explicitOrderings.at(-1)?.operator ?? 'asc';
  const inequalityPaths = constraints
    .filter((constraint) => !isEquality(constraint))
    .map(({ fieldPath }) => fieldPath);
  const implicitOrderings = uniq([...inequalityPaths.sort(), '__name__'])
    .filter((path) => !explicitOrderings.some(({ fieldPath }) => fieldPath === path))
    .map((fieldPath) => ({ fieldPath, operator }));
  return [...explicitOrderings, ...implicitOrderings];
}

function convertToIndexField({ fieldPath, operator }: Constraint): IndexField {
  if (operator.startsWith('array-contains')) return { fieldPath, arrayConfig: 'CONTAINS' };
  return { fieldPath, order: operator === 'desc' ? 'DESCENDING' : 'ASCENDING' };
}

/**
 * Returns the composite index that a query needs, with its equality fields in alphabetical order.
 * Returns null if single-field indexes suffice: for one field, or for equality filters alone.
 */
export function getRequiredIndex({ collection, constraints }: QueryShape): CompositeIndex | null {
  const orderings = listOrderings(constraints);
  // An index lists the id only if its direction differs from that of the preceding field.
  if (orderings.at(-1)?.operator === (orderings.at(-2)?.operator ?? 'asc')) orderings.pop();
  const equalities = sortBy(constraints.filter(isEquality), ['fieldPath']);
  const fields = [...equalities, ...orderings].map(convertToIndexField);
  if (orderings.length === 0 || fields.length === 1) return null;
  return { collectionGroup: collection, queryScope: 'COLLECTION', fields };
}
