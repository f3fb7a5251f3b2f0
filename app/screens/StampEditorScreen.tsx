import { useState } from 'react';
import { MissingContentScreen } from '../components/Common';
import { StampEditor } from '../components/Stamps/StampEditor';
import { useRecord } from '../hooks/useRecords';
import { useSession } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/types';

export function StampEditorScreen({ route }: ScreenProps<'StampEditor'>) {
  const { walkId, stampId } = route.params;
  const session = useSession();
  const walk = useRecord('walks', walkId);
  // A snapshot, because the editor stays mounted while it replaces or deletes the record.
  const [stamp] = useState(useRecord('stamps', stampId));
  if (!session || !walk || (stampId !== undefined && !stamp)) return <MissingContentScreen />;
  return <StampEditor session={session} walk={walk} stamp={stamp} />;
}
