import * as z from 'zod';

/** In sending order. */
const PRIORITIES = ['urgent', 'normal', 'bulk'] as const;

export const syncOperationSchema = z.object({
  /** Identifies the target. A newer operation replaces a queued one with the same key. */
  key: z.string(),
  type: z.string(),
  payload: z.unknown(),
  priority: z.enum(PRIORITIES).default('normal'),
  /** Keys of the operations that must leave the queue first. */
  dependsOn: z.array(z.string()).default([]),
  /** Operations of one group are sent in the order they were queued, skipping failed ones. */
  group: z.string().nullable().default(null),
  sequence: z.int(),
  /** A failed operation was refused permanently and waits for the user to retry or discard it. */
  hasFailed: z.boolean().default(false),
});
export type SyncOperation = z.infer<typeof syncOperationSchema>;
export type SyncRequest = Omit<z.input<typeof syncOperationSchema>, 'sequence' | 'hasFailed'>;

/** Returns the operation to send next among those that `isEligible` accepts. */
export function selectNextOperation(
  operations: ReadonlyMap<string, SyncOperation>,
  isEligible: (operation: SyncOperation) => boolean,
): SyncOperation | null {
  const startedGroups = new Set<string>();
  let selected: SyncOperation | null = null;
  for (const operation of operations.values()) {
    const { hasFailed, group, dependsOn, priority } = operation;
    if (hasFailed || (group !== null && startedGroups.has(group))) continue;
    if (group !== null) startedGroups.add(group);
    if (selected && PRIORITIES.indexOf(priority) >= PRIORITIES.indexOf(selected.priority)) continue;
    if (isEligible(operation) && !dependsOn.some((key) => operations.has(key))) {
      selected = operation;
    }
  }
  return selected;
}
