import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '../useSession';

/** Opens what a tapped notification refers to. Call it in the component that renders the stack. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const session = useSession();

  useEffect(
    () =>
      session?.services.push.subscribeToTaps((payload) => {
        if ('pairId' in payload) navigation.navigate('Conversation', payload);
        else navigation.navigate('WalkJournal', { ...payload, section: 'messages' });
      }),
    [navigation, session],
  );
}
