import type { Query } from 'firebase-admin/firestore';

const BATCH_SIZE = 400;

export async function deleteQueryResults(query: Query): Promise<void> {
  for (;;) {
    const { docs } = await query.select().limit(BATCH_SIZE).get();
    if (docs.length === 0) return;
    const batch = query.firestore.batch();
    for (const { ref } of docs) batch.delete(ref);
    await batch.commit();
  }
}
