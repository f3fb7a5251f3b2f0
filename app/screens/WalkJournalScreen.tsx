import type { Walk } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  MissingContentScreen,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../components/Common';
import { EncouragementList } from '../components/Followers/EncouragementList';
import { DayList } from '../components/Journal/DayList';
import { JournalActions } from '../components/Journal/JournalActions';
import { WalkMenu } from '../components/Journal/WalkMenu';
import { PhotoGrid } from '../components/Photos/PhotoGrid';
import { StampPassport } from '../components/Stamps/StampPassport';
import type { Session } from '../controllers/session/Session';
import { useUnreadEncouragementCount } from '../hooks/followers/useUnreadEncouragementCount';
import { useWalkJournal } from '../hooks/journal/useWalkJournal';
import { useWalkSummary } from '../hooks/journal/useWalkSummary';
import { useRecord } from '../hooks/useRecords';
import { useSession } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/types';

const SECTIONS = ['days', 'photos', 'stamps', 'messages'] as const;

interface JournalSectionsProps extends ScreenProps<'WalkJournal'> {
  session: Session;
  walk: Walk;
}

function JournalSections({ session, walk, route, navigation }: JournalSectionsProps) {
  const { walkId, encouragementId, section = encouragementId ? 'messages' : 'days' } = route.params;
  const { t } = useTranslation(['journal', 'common']);
  const journal = useWalkJournal(walk);
  const { title, dayCount } = useWalkSummary(walk);
  const unreadCount = useUnreadEncouragementCount(walkId);
  const status = t(`status.${walk.status}`);
  const duration =
    walk.status === 'finished'
      ? t('count.days', { count: dayCount })
      : t('common:day.number', { number: dayCount });

  const header = (
    <ScreenHeader
      dismissal="back"
      title={title}
      subtitle={dayCount > 0 ? `${status} · ${duration}` : status}
      actions={
        <>
          <IconButton
            icon="heart"
            label={t('followers')}
            onPress={() => navigation.navigate('Followers', { walkId })}
          />
          <WalkMenu session={session} journal={journal} title={title} />
        </>
      }
    >
      <SegmentedControl
        segments={SECTIONS.map((value) => ({
          value,
          label: t(`sections.${value}`),
          badgeCount: value === 'messages' ? unreadCount : 0,
        }))}
        selectedValue={section}
        onChange={(value) => navigation.setParams({ section: value, encouragementId: undefined })}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={section === 'days' && <JournalActions walkId={walkId} />}>
      <OfflineBanner message={t('offline')} />
      {section === 'days' && <DayList journal={journal} />}
      {section === 'photos' && <PhotoGrid walkId={walkId} />}
      {section === 'stamps' && <StampPassport walkId={walkId} />}
      {section === 'messages' && (
        <EncouragementList walkId={walkId} highlightedId={encouragementId} />
      )}
    </Screen>
  );
}

export function WalkJournalScreen(props: ScreenProps<'WalkJournal'>) {
  const session = useSession();
  const walk = useRecord('walks', props.route.params.walkId);
  if (!session || !walk) return <MissingContentScreen />;
  return <JournalSections key={walk.id} {...props} session={session} walk={walk} />;
}
