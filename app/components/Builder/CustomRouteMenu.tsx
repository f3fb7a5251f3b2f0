import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteCustomRoute } from '../../controllers/customRoutes/customRoutes';
import { useRecord } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { ActionSheet, ConfirmSheet, type SheetControl } from '../Common';

export function CustomRouteMenu({ routeId, ...sheetControl }: SheetControl & { routeId: string }) {
  const { t } = useTranslation('builder');
  const navigation = useNavigation();
  const session = useSession();
  const route = useRecord('routes', routeId);
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!session || !route) return null;

  const confirmDeletion = async () => {
    await deleteCustomRoute(session, routeId);
    navigation.goBack();
    showToast(t('menu.deleted'));
  };

  return (
    <>
      <ActionSheet
        {...sheetControl}
        title={route.name}
        actions={[
          {
            title: t('editTitle'),
            subtitle: t('menu.editDetail'),
            icon: 'create',
            onPress: () => navigation.navigate('RouteBuilder', { routeId }),
          },
          {
            title: t('menu.delete'),
            icon: 'trash',
            tone: 'danger',
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('menu.deleteTitle')}
        message={t('menu.deleteMessage')}
        confirmLabel={t('menu.delete')}
        confirmIcon="trash"
        onConfirm={confirmDeletion}
      />
    </>
  );
}
