import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  OfflineBanner,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SignInPrompt,
  Skeleton,
  type EmptyStateProps,
} from '../components/Common';
import { PlaceList } from '../components/Places/PlaceList';
import { useIsRestoring, useRecords } from '../hooks/useRecords';
import { useSession } from '../hooks/useSession';

function NoPlaces() {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const session = useSession();
  const isRestoring = useIsRestoring('places');
  const openMap = () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  const content: EmptyStateProps = {
    icon: 'location',
    accentIcons: ['water', 'restaurant'],
    title: t('list.emptyTitle'),
    message: t('list.emptyMessage'),
  };

  if (!session) return <SignInPrompt {...content} />;
  if (isRestoring) return <Skeleton height={200} />;
  return (
    <EmptyState
      {...content}
      action={{ label: t('list.openMap'), icon: 'map-outline', onPress: openMap }}
    />
  );
}

export function MyPlacesScreen() {
  const { t } = useTranslation('map');
  const places = useRecords('places');
  const hasPlaces = places.length > 0;
  const subtitle = hasPlaces ? t('list.count', { count: places.length }) : undefined;
  return (
    <Screen header={<ScreenHeader title={t('list.title')} subtitle={subtitle} dismissal="back" />}>
      <OfflineBanner message={t('list.offline')} />
      {hasPlaces ? (
        <PlaceList places={places} />
      ) : (
        <ScreenScroll>
          <NoPlaces />
        </ScreenScroll>
      )}
    </Screen>
  );
}
