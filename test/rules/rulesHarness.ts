import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { LOOPBACK_HOST, PORTS } from '../../dev/addresses';

let environment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: LOOPBACK_HOST,
      port: PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

/** Returns the database as `userId` sees it, or as a guest does for null. */
export function getDatabase(userId: string | null) {
  const context =
    userId === null
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(userId);
  return context.firestore();
}

/** Writes documents by path, bypassing the rules. */
export function seedDocuments(documents: Record<string, object>): Promise<void> {
  return environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    await Promise.all(
      Object.entries(documents).map(([path, data]) => database.doc(path).set(data)),
    );
  });
}

/** Returns the document that the app writes for an owned record. */
export function createDocument<Item extends { id: string }>({ id, ...fields }: Item) {
  return { ...fields, deleted: false, syncedAt: serverTimestamp() };
}

export function createTombstone(ownerId: string) {
  return { ownerId, deleted: true, syncedAt: serverTimestamp() };
}

export async function expectAllowed(request: Promise<unknown>): Promise<void> {
  await expect(request.then(() => 'allowed')).resolves.toBe('allowed');
}

export async function expectDenied(request: Promise<unknown>): Promise<void> {
  await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}
