import type { ViewProps } from 'react-native';
import type { SheetControl } from '../Common';

/** The Map tab leaves the map behind a sheet undimmed, and measures the sheet to keep its pin in view. */
export interface MapSheetControl extends SheetControl {
  isBackdropClear?: boolean;
  onLayout?: ViewProps['onLayout'];
}
