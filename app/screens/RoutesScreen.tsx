import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, ScreenHeader } from '../components/Common';
import { UnlockSheet } from '../components/Purchases/UnlockSheet';
import { RouteList } from '../components/Routes/RouteList';
import { useSheetItem } from '../hooks/useSheetItem';

export function RoutesScreen() {
  const { t } = useTranslation(['routes', 'common']);
  const navigation = useNavigation();
  const { item: lockedRouteId, openSheet, sheetControl } = useSheetItem<string>();
  const openRoute = (routeId: string) => navigation.navigate('RouteDetail', { routeId });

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
      <RouteList onOpen={openRoute} onUnlock={openSheet} />
      {lockedRouteId !== null && (
        <UnlockSheet
          {...sheetControl}
          routeId={lockedRouteId}
          onUnlocked={() => openRoute(lockedRouteId)}
        />
      )}
    </Screen>
  );
}
