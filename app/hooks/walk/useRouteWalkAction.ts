import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StackParamList } from '../../navigation/types';
import { useCurrentWalk } from '../useRecords';
import { useRequireSession } from '../useSession';

/** Returns the guide's main button, which opens the route's walk in progress or else Start walk. */
export function useRouteWalkAction(startLabel: string, params: StackParamList['StartWalk']) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const requireSession = useRequireSession();
  const walk = useCurrentWalk();
  // A walk paused between stages may be abandoned, so Start walk offers it beside a new one.
  if (walk?.routeId === params.routeId && (walk.status === 'active' || walk.openStage)) {
    return {
      label: t('openWalk'),
      onPress: () => navigation.navigate('ActiveWalk', { walkId: walk.id }, { pop: true }),
    };
  }
  return {
    label: startLabel,
    onPress: () => requireSession(() => navigation.navigate('StartWalk', params)),
  };
}
