import { useTranslation } from 'react-i18next';
import { EmptyState, MissingContentScreen, Screen, ScreenHeader } from '../components/Common';
import { ActiveWalkMap } from '../components/Walk/ActiveWalkMap';
import { WalkControls } from '../components/Walk/WalkControls';
import { WalkPanel } from '../components/Walk/WalkPanel';
import { useFormatter } from '../hooks/useFormatter';
import { useRecord } from '../hooks/useRecords';
import { useSession } from '../hooks/useSession';
import { useWalkDay } from '../hooks/walk/useWalkDay';
import type { ScreenProps } from '../navigation/types';

export function ActiveWalkScreen({ route: { params }, navigation }: ScreenProps<'ActiveWalk'>) {
  const { t } = useTranslation('walk');
  const { language } = useFormatter();
  const session = useSession();
  const day = useWalkDay(useRecord('walks', params.walkId));
  if (!session || !day) return <MissingContentScreen />;

  if (day.walk.status === 'finished') {
    return (
      <Screen header={<ScreenHeader dismissal="close" title={day.route.name[language]} />}>
        <EmptyState
          icon="trophy"
          title={t('finish.doneTitle')}
          message={t('finish.doneMessage')}
          action={{
            label: t('finish.openRecap'),
            onPress: () => navigation.replace('Recap', params),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen footer={<WalkControls session={session} day={day} />}>
      <ActiveWalkMap session={session} day={day} />
      <WalkPanel session={session} day={day} />
    </Screen>
  );
}
