import { getFailureKind, getRefusalReason } from '@vieira/core';
import { PHOTO_REFUSAL_REASONS, type PhotoRefusalReason } from '../../services/photos/PhotoPicker';

/** A cause of a failed import that the user can act on. */
export type ImportFailure = PhotoRefusalReason | 'storage';

export function getImportFailure(error: unknown): ImportFailure | null {
  if (getFailureKind(error) === 'storage') return 'storage';
  return getRefusalReason(error, PHOTO_REFUSAL_REASONS);
}
