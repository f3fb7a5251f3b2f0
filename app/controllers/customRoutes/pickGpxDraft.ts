import { assertGpxSize, importGpx, type RouteDraft } from '@vieira/core';
import { delay } from 'es-toolkit';
import type { Services } from '../../services/Services';

/** Parsing blocks the JavaScript thread, so a progress indicator needs time to appear first. */
const RENDER_DELAY_MS = 50;

/**
 * Lets the user choose a GPX file and returns it as a draft, or null if they cancel. Throws a
 * refusal with one of `GPX_REFUSAL_REASONS`.
 */
export async function pickGpxDraft(
  { documentPicker }: Pick<Services, 'documentPicker'>,
  onReadStart: () => void,
): Promise<RouteDraft | null> {
  const document = await documentPicker.pickDocument();
  if (!document) return null;
  assertGpxSize(document.sizeBytes);
  onReadStart();
  const [bytes] = await Promise.all([document.readBytes(), delay(RENDER_DELAY_MS)]);
  return importGpx(bytes);
}
