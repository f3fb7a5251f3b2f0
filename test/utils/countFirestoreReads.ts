import { DocumentReference, Query, type Firestore } from 'firebase-admin/firestore';

const INDEX_ENTRIES_PER_READ = 1000;

/** Reports each result of `prototype.get` until the returned function is called. */
function observeResults<Result>(
  prototype: { get: () => Promise<Result> },
  onResult: (result: Result) => void,
): () => void {
  const originalGet = prototype.get;
  prototype.get = async function getAndReport() {
    const result = await originalGet.call(this);
    onResult(result);
    return result;
  };
  return () => {
    prototype.get = originalGet;
  };
}

/**
 * Counts the Admin SDK's reads outside transactions during `task`, as Firestore bills them: one for
 * each document, at least one for a query, and one for each 1,000 index entries that are counted.
 */
export async function countFirestoreReads(
  firestore: Firestore,
  task: () => unknown,
): Promise<number> {
  let readCount = 0;
  const addReads = (count: number) => {
    readCount += Math.max(Math.ceil(count), 1);
  };
  // firebase-admin does not export the AggregateQuery class.
  const countQuery = firestore.collection('any').count();
  const restoreFunctions = [
    observeResults(DocumentReference.prototype, () => addReads(1)),
    observeResults(Query.prototype, (snapshot) => addReads(snapshot.size)),
    observeResults(Object.getPrototypeOf(countQuery) as typeof countQuery, (snapshot) =>
      addReads(snapshot.data().count / INDEX_ENTRIES_PER_READ),
    ),
  ];
  try {
    await task();
    return readCount;
  } finally {
    for (const restore of restoreFunctions) restore();
  }
}
