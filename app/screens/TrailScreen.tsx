import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SegmentedControl,
  SignInPrompt,
} from '../components/Common';
import { ConversationList } from '../components/Connections/ConversationList';
import { NearbySection } from '../components/Trail/NearbySection';
import type { TrailLocation } from '../controllers/trail/trailLocation';
import { useUnreadConversationCount } from '../hooks/connections/useUnreadConversationCount';
import { useTrailLocation } from '../hooks/trail/useTrailLocation';
import { useFormatter } from '../hooks/useFormatter';
import { useSession, useUser } from '../hooks/useSession';
import type { ScreenProps, TabParamList } from '../navigation/types';

type TrailScreenProps = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, 'Trail'>,
  ScreenProps<'Tabs'>
>;

function useSubtitle(location: TrailLocation): string {
  const { t } = useTranslation('trail');
  const { language } = useFormatter();
  const isVisible = useUser()?.visibleOnTrail;
  if (!('route' in location)) return t('subtitle.default');
  const route = location.route.name[language];
  if (location.status !== 'onRoute') return route;
  return t(isVisible ? 'subtitle.visible' : 'subtitle.hidden', { route });
}

export function TrailScreen({ navigation, route }: TrailScreenProps) {
  const { t } = useTranslation(['trail', 'connections', 'common']);
  const session = useSession();
  const location = useTrailLocation();
  const unreadCount = useUnreadConversationCount();
  const section = route.params?.section ?? 'people';
  const headerProps = {
    icon: 'people',
    title: t('common:tabs.Trail'),
    subtitle: useSubtitle(location),
  } as const;

  if (!session) {
    return (
      <Screen header={<ScreenHeader {...headerProps} />}>
        <ScreenScroll>
          <SignInPrompt
            icon="people"
            accentIcons={['chatbubble-ellipses', 'qr-code']}
            title={t('guest.title')}
            message={t('guest.message')}
          />
        </ScreenScroll>
      </Screen>
    );
  }

  const actions = (
    <>
      <IconButton
        icon="qr-code"
        label={t('connections:connect.myCode')}
        onPress={() => navigation.navigate('Connect', { section: 'myCode' })}
      />
      <IconButton
        icon="scan"
        label={t('connections:connect.scan')}
        onPress={() => navigation.navigate('Connect', { section: 'scan' })}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader {...headerProps} actions={actions}>
          <SegmentedControl
            segments={[
              { value: 'people', label: t('sections.people') },
              { value: 'board', label: t('sections.board') },
              { value: 'messages', label: t('sections.messages'), badgeCount: unreadCount },
            ]}
            selectedValue={section}
            onChange={(value) => navigation.setParams({ section: value })}
          />
        </ScreenHeader>
      }
    >
      {section === 'messages' ? (
        <ConversationList session={session} />
      ) : (
        <NearbySection session={session} location={location} section={section} />
      )}
    </Screen>
  );
}
