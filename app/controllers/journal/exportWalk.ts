import { buildWalkGpx, foldText, type WalkJournal } from '@vieira/core';
import type { Services } from '../../services/Services';

/** Opens the share sheet with a file such as `vieira-camino-frances-2027-05-10.gpx`. */
export function exportWalk(
  { sharing }: Services,
  title: string,
  journal: WalkJournal,
): Promise<void> {
  const words = foldText(`${title} ${journal.walk.startDate ?? ''}`).match(/[a-z0-9]+/g) ?? [];
  return sharing.shareTextFile({
    fileName: `${['vieira', ...words].join('-')}.gpx`,
    mimeType: 'application/gpx+xml',
    text: buildWalkGpx(title, journal),
  });
}
