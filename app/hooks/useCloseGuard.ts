import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * While `hasChanges` is true, going back calls `onBlocked` instead. Returns a function that closes
 * the screen regardless.
 */
export function useCloseGuard(hasChanges: boolean, onBlocked: () => void): () => void {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  usePreventRemove(hasChanges && !isClosing, onBlocked);

  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
