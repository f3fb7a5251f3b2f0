import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Shown when a screen's record was deleted, for example on another phone. */
export function MissingContentScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="trail-sign"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('back'), icon: 'arrow-back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
