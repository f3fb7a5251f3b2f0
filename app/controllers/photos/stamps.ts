import {
  findStampPlace,
  getLastKnownKm,
  getNearestWalkDate,
  getWalkDates,
  type StampDetails,
  type Walk,
} from '@vieira/core';
import { groupBy, sortBy } from 'es-toolkit';
import { findRoute } from '../session/findRoute';
import type { Session } from '../session/Session';
import { importMedia } from './importMedia';

interface StampInput {
  walkId: string;
  /** The stamp being edited. */
  stampId?: string;
  details: StampDetails;
  /** A picked file. Required for a new stamp. */
  photoUri?: string;
}

export function suggestStampDetails(session: Session, walk: Walk): StampDetails {
  const route = findRoute(session, walk.routeId);
  const kmAlong = getLastKnownKm(walk, session.positionStore.getState().position);
  const walkDates = getWalkDates(walk, session.records.stageLogs.listRecords());
  return {
    place: (route && findStampPlace(route, kmAlong)) ?? walk.startName,
    date: getNearestWalkDate(walkDates, session.services.clock.getTime()),
  };
}

/**
 * Creates or edits a stamp. A new photograph replaces the stamp with one under a new id, so that
 * no phone keeps showing the file that it downloaded for the old id.
 */
export async function saveStamp(
  session: Session,
  { walkId, stampId, details, photoUri }: StampInput,
): Promise<void> {
  const { stamps } = session.records;
  if (photoUri === undefined) {
    if (stampId === undefined) throw new Error('photoUri is required when stampId is undefined');
    return stamps.updateRecord(stampId, details);
  }
  const replacedStamp = stampId === undefined ? null : stamps.getRecord(stampId);
  const createdAt = replacedStamp?.createdAt ?? session.services.clock.getTime();
  await importMedia(session, 'stamps', photoUri, (id) =>
    stamps.createRecord({ id, walkId, photoUrl: null, createdAt, ...details }),
  );
  if (replacedStamp) await stamps.deleteRecords([replacedStamp.id]);
}

/** Completes each replacement that ended before its deletion. Both stamps share `createdAt`. */
export function deleteReplacedStamps({ records }: Session): Promise<void> {
  const stamps = sortBy(records.stamps.listRecords(), ['updatedAt']);
  const groups = groupBy(stamps, ({ walkId, createdAt }) => `${walkId}/${createdAt}`);
  const replacedStamps = Object.values(groups).flatMap((versions) => versions.slice(0, -1));
  return records.stamps.deleteRecords(replacedStamps.map(({ id }) => id));
}
