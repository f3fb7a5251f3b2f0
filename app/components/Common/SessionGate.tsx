import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { Session } from '../../controllers/session/Session';
import { useSession } from '../../hooks/useSession';

/** Renders a screen that exists only for an account, and leaves it when the session ends. */
export function SessionGate({ children }: { children: (session: Session) => ReactNode }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const session = useSession();

  useEffect(() => {
    if (!session && isFocused) navigation.goBack();
  }, [isFocused, navigation, session]);

  return session && children(session);
}
