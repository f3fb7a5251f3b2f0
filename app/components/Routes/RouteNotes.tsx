import { listStageNotes, type Route } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { AppText, Column, SectionHeader } from '../Common';
import { StageNotes } from './StageNotes';

/** The waymark note of the whole route, then the notes of each stage that has any. */
export function RouteNotes({ route }: { route: Route }) {
  const { t } = useTranslation('routes');
  const sparseNote = route.guide?.sparseNote ?? null;
  const stagesWithNotes = route.stages.filter((stage) => listStageNotes(stage).length > 0);
  if (!sparseNote && stagesWithNotes.length === 0) return null;
  return (
    <>
      <SectionHeader icon="alert-circle" title={t('notes.title')} />
      <StageNotes stage={{ sparseNote, warnings: [] }} />
      {stagesWithNotes.map((stage) => (
        <Column key={stage.id} gap="sm">
          <AppText variant="label">
            {t('stage.numberedName', { order: stage.order, name: stage.endName })}
          </AppText>
          <StageNotes stage={stage} />
        </Column>
      ))}
    </>
  );
}
