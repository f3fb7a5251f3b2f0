import { usePersonMenu, type PersonMenu } from '../connections/usePersonMenu';
import { useSheetItem, type SheetItem } from '../useSheetItem';

export interface PostActions {
  authorMenu: PersonMenu;
  /** The item is the id of the post to delete. */
  deletion: SheetItem<string>;
}

/** Holds the state of `PostActionSheets`. */
export function usePostActions(): PostActions {
  return { authorMenu: usePersonMenu(), deletion: useSheetItem<string>() };
}
