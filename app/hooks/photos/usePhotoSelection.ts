import { useIsFocused } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

/** `selectedIds` is null outside selection mode. Android's back button ends the mode. */
export function usePhotoSelection() {
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
  const isHandlingBack = useIsFocused() && selectedIds !== null;

  useEffect(() => {
    if (!isHandlingBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelectedIds(null);
      return true;
    });
    return () => subscription.remove();
  }, [isHandlingBack]);

  return {
    selectedIds,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
    togglePhoto: (photoId: string) => setSelectedIds((ids) => xor(ids ?? [], [photoId])),
  };
}

export type PhotoSelection = ReturnType<typeof usePhotoSelection>;
