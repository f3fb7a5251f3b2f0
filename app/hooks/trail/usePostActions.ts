import { useState } from 'react';
import { usePersonMenu, type PersonMenu } from '../connections/usePersonMenu';

export interface PostActions {
  authorMenu: PersonMenu;
  postIdToDelete: string | null;
  setPostIdToDelete: (postId: string | null) => void;
}

/** Holds the state of `PostActionSheets`. */
export function usePostActions(): PostActions {
  const [postIdToDelete, setPostIdToDelete] = useState<string | null>(null);
  return { authorMenu: usePersonMenu(), postIdToDelete, setPostIdToDelete };
}
