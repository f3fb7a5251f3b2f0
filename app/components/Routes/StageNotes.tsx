import { listStageNotes, type Stage } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { Column, Notice } from '../Common';
import { NOTE_STYLES } from './noteStyles';

/** The sparse-waymark note and the warnings of a stage. Renders nothing if it has none. */
export function StageNotes({ stage }: { stage: Pick<Stage, 'sparseNote' | 'warnings'> }) {
  const { t } = useTranslation('routes');
  const { language } = useFormatter();
  const notes = listStageNotes(stage);
  if (notes.length === 0) return null;
  return (
    <Column gap="sm">
      {notes.map(({ kind, text }) => (
        <Notice
          key={text.en}
          {...NOTE_STYLES[kind]}
          title={t(`notes.${kind}`)}
          message={text[language]}
        />
      ))}
    </Column>
  );
}
