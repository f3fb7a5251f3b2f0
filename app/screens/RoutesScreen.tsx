import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, ScreenHeader } from '../components/Common';
import { UnlockSheet } from '../components/Purchases/UnlockSheet';
import { RouteList } from '../components/Routes/RouteList';

export function RoutesScreen() {
  const { t } = useTranslation(['routes', 'common']);
  const navigation = useNavigation();
  // `routeId` outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [unlockSheet, setUnlockSheet] = useState<{ routeId: string; isOpen: boolean } | null>(null);
  const openRoute = (routeId: string) => navigation.navigate('RouteDetail', { routeId });
  const closeUnlockSheet = () => setUnlockSheet((sheet) => sheet && { ...sheet, isOpen: false });

  return (
    <Screen
      header={
        <ScreenHeader
          icon="trail-sign"
          title={t('common:tabs.Routes')}
          subtitle={t('subtitle')}
          actions={
            <IconButton
              icon="add"
              label={t('createRoute')}
              onPress={() => navigation.navigate('RouteBuilder')}
            />
          }
        />
      }
    >
      <RouteList
        onOpen={openRoute}
        onUnlock={(routeId) => setUnlockSheet({ routeId, isOpen: true })}
      />
      {unlockSheet && (
        <UnlockSheet
          {...unlockSheet}
          onClose={closeUnlockSheet}
          onUnlocked={() => {
            closeUnlockSheet();
            openRoute(unlockSheet.routeId);
          }}
        />
      )}
    </Screen>
  );
}
