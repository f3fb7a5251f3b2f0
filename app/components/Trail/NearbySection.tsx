import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Session } from '../../controllers/session/Session';
import type { TrailLocation, UnavailableLocation } from '../../controllers/trail/trailLocation';
import { trailFlags } from '../../controllers/trail/trailStores';
import { ScreenScroll, type ButtonProps } from '../Common';
import { BoardSection } from './BoardSection';
import { LocationEmptyState } from './LocationEmptyState';
import { PeopleSection } from './PeopleSection';
import { VisibilityIntro } from './VisibilityIntro';

interface NearbySectionProps {
  session: Session;
  location: TrailLocation;
  section: 'people' | 'board';
}

/** The sections that need a position on a shared route. */
export function NearbySection({ session, location, section }: NearbySectionProps) {
  const { t } = useTranslation(['trail', 'connections', 'journal', 'common']);
  const navigation = useNavigation();
  const { hasSeenIntro } = useStore(trailFlags.getStore(session));
  const { visibleOnTrail } = useStore(session.userStore);

  function getNextStep(unavailable: UnavailableLocation): ButtonProps {
    if ('walk' in unavailable) {
      const openWalk = () => navigation.navigate('ActiveWalk', { walkId: unavailable.walk.id });
      return { label: t('journal:openWalk'), icon: 'walk', onPress: openWalk };
    }
    if (unavailable.status === 'noWalk') {
      const openRoutes = () => navigation.navigate('Tabs', { screen: 'Routes' });
      return { label: t('common:chooseRoute'), icon: 'trail-sign', onPress: openRoutes };
    }
    const openMyCode = () => navigation.navigate('Connect', { section: 'myCode' });
    return { label: t('connections:connect.myCode'), icon: 'qr-code', onPress: openMyCode };
  }

  if (section === 'people' && !hasSeenIntro && !visibleOnTrail)
    return <VisibilityIntro session={session} />;
  if (location.status !== 'onRoute') {
    return (
      <ScreenScroll>
        <LocationEmptyState status={location.status} action={getNextStep(location)} />
      </ScreenScroll>
    );
  }
  const Section = section === 'people' ? PeopleSection : BoardSection;
  return <Section session={session} location={location} />;
}
