import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SectionHeader,
} from '../components/Common';
import { GuestCard } from '../components/Profile/GuestCard';
import { LanguageRow } from '../components/Profile/LanguageRow';
import { PendingUploadsRow } from '../components/Profile/PendingUploadsRow';
import { SignOutRow } from '../components/Profile/SignOutRow';
import { VisibilityRow } from '../components/Profile/VisibilityRow';
import { WalkerCard } from '../components/Profile/WalkerCard';
import { useSession } from '../hooks/useSession';

export function ProfileScreen() {
  const { t } = useTranslation([
    'profile',
    'purchases',
    'common',
    'connections',
    'offlineMaps',
    'map',
  ]);
  const navigation = useNavigation();
  const session = useSession();

  return (
    <Screen
      header={
        <ScreenHeader
          icon="person-circle"
          title={t('common:tabs.Profile')}
          subtitle={t('subtitle')}
        />
      }
    >
      <ScreenScroll key={session?.userId}>
        {session ? <WalkerCard session={session} /> : <GuestCard />}

        <SectionHeader icon="options" title={t('sections.settings')} />
        <ListCard>
          {session && <VisibilityRow session={session} />}
          <LanguageRow />
          {session && (
            <ListRow
              icon="hand-left"
              tone="warning"
              title={t('connections:blocked.title')}
              onPress={() => navigation.navigate('BlockedPeople')}
            />
          )}
        </ListCard>

        <SectionHeader icon="bag-handle" title={t('sections.backpack')} />
        <ListCard>
          <ListRow
            icon="download"
            tone="info"
            title={t('offlineMaps:title')}
            subtitle={t('offlineMaps:subtitle')}
            onPress={() => navigation.navigate('OfflineDownloads')}
          />
          {session && (
            <ListRow
              icon="location"
              tone="warning"
              title={t('map:list.title')}
              subtitle={t('links.placesDetail')}
              onPress={() => navigation.navigate('MyPlaces')}
            />
          )}
          <ListRow
            icon="key"
            title={t('purchases:title')}
            subtitle={t('links.purchasesDetail')}
            onPress={() => navigation.navigate('Purchases')}
          />
          {session && <PendingUploadsRow session={session} />}
        </ListCard>

        {session && <SectionHeader icon="person" title={t('sections.account')} />}
        <ListCard>
          <ListRow
            icon="information-circle"
            tone="info"
            title={t('about.title')}
            subtitle={t('about.detail')}
            onPress={() => navigation.navigate('About')}
          />
          {session && <SignOutRow session={session} />}
          {session && (
            <ListRow
              icon="trash"
              tone="danger"
              title={t('deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
        </ListCard>
      </ScreenScroll>
    </Screen>
  );
}
