import type { LocalizedText } from '../common';
import type { Stage, StageWarning } from './route';

export interface StageNote {
  kind: StageWarning['kind'] | 'sparse';
  text: LocalizedText;
}

export function listStageNotes({
  sparseNote,
  warnings,
}: Pick<Stage, 'sparseNote' | 'warnings'>): StageNote[] {
  return sparseNote ? [{ kind: 'sparse', text: sparseNote }, ...warnings] : warnings;
}
