import { Portal, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useReducer,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Platform } from 'react-native';
import { Column } from './Layout';
import { SHEET_ANIMATION_MS, SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetControl {
  isOpen: boolean;
  onClose: () => void;
}

const ChangeSheetCountContext = createContext<(difference: number) => void>(noop);

/** Mounts sheets above `children`, and hides `children` from TalkBack while a sheet is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [sheetCount, changeSheetCount] = useReducer(
    (count: number, difference: number) => count + difference,
    0,
  );
  return (
    <ChangeSheetCountContext value={changeSheetCount}>
      <PortalProvider>
        <Column
          fill
          gap="none"
          collapsable={false}
          importantForAccessibility={
            sheetCount > 0 && Platform.OS === 'android' ? 'no-hide-descendants' : 'auto'
          }
        >
          {children}
        </Column>
      </PortalProvider>
    </ChangeSheetCountContext>
  );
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
  const changeSheetCount = useContext(ChangeSheetCountContext);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isVisible) return;
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [changeSheetCount, isVisible]);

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
