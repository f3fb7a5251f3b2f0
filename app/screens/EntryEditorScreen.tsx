import type { Walk } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { DraftLoadingScreen, MissingContentScreen } from '../components/Common';
import { EntryForm } from '../components/Journal/EntryForm';
import { openEntryDraft } from '../controllers/journal/entryDrafts';
import type { Session } from '../controllers/session/Session';
import { useLoadedValue } from '../hooks/useLoadedValue';
import { useRecord } from '../hooks/useRecords';
import { useSession } from '../hooks/useSession';
import type { ScreenProps, StackParamList } from '../navigation/types';

interface EntryLoaderProps {
  session: Session;
  walk: Walk;
  params: StackParamList['EntryEditor'];
}

function EntryLoader({ session, walk, params }: EntryLoaderProps) {
  const { t } = useTranslation('journal');
  const draft = useLoadedValue(() => openEntryDraft(session, params));
  const isNew = params.entryId === undefined;
  if (!draft) return <DraftLoadingScreen title={t(isNew ? 'entry.newTitle' : 'entry.editTitle')} />;
  return <EntryForm walk={walk} draft={draft} isNew={isNew} />;
}

export function EntryEditorScreen({ route: { params } }: ScreenProps<'EntryEditor'>) {
  const session = useSession();
  const walk = useRecord('walks', params.walkId);
  if (!session || !walk) return <MissingContentScreen />;
  return <EntryLoader session={session} walk={walk} params={params} />;
}
