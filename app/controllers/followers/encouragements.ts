import type { Session } from '../session/Session';

export async function markEncouragementsRead(
  { records, services }: Session,
  walkId: string,
): Promise<void> {
  const readAt = services.clock.getTime();
  await Promise.all(
    records.encouragements
      .listRecords()
      .filter((encouragement) => encouragement.walkId === walkId && encouragement.readAt === null)
      .map(({ id }) => records.encouragements.updateRecord(id, { readAt })),
  );
}

export function deleteEncouragement({ records }: Session, encouragementId: string): Promise<void> {
  return records.encouragements.deleteRecords([encouragementId]);
}
