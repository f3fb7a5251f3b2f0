import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { SHEET_ANIMATION_MS, SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetControl {
  isOpen: boolean;
  onClose: () => void;
}

/**
 * A bottom sheet as tall as its content. It hides while another screen, such as sign-in, covers
 * its own and returns afterwards, so call `useForm` in the component that renders the sheet.
 * `children` are mounted at the root, outside the screen: put a second sheet beside this one.
 */
export function Sheet(props: SheetPanelProps) {
  const isVisible = useIsFocused() && props.isOpen;
  // The portal host renders its children without keys, and would reuse another sheet's panel.
  const panelKey = useId();
  const [isMounted, setIsMounted] = useState(false);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    Keyboard.dismiss();
    if (isVisible) return;
    const timer = setTimeout(() => setIsMounted(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal>
      <SheetPanel key={panelKey} {...props} isOpen={isVisible} />
    </Portal>
  );
}
