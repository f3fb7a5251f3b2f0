import { useState } from 'react';
import type { SheetControl } from '../components/Common';

export interface SheetItem<Item> {
  /** Null until the sheet first opens. */
  item: Item | null;
  openSheet: (item: Item) => void;
  sheetControl: SheetControl;
}

/** `item` outlives `isOpen`, so that the sheet keeps its content while it closes. */
export function useSheetItem<Item>(): SheetItem<Item> {
  const [item, setItem] = useState<Item | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(nextItem: Item): void {
    setItem(nextItem);
    setIsOpen(true);
  }

  return { item, openSheet, sheetControl: { isOpen, onClose: () => setIsOpen(false) } };
}
