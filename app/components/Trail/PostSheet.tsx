import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { useVisiblePosts } from '../../hooks/trail/useNearbyPosts';
import { usePostActions } from '../../hooks/trail/usePostActions';
import { useTrailLocation } from '../../hooks/trail/useTrailLocation';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { Sheet } from '../Common';
import { PostActionSheets } from './PostActionSheets';
import { PostContent } from './PostContent';

interface PostSheetProps extends Pick<ViewProps, 'onLayout'> {
  postId: string | null;
  onClose: () => void;
}

/** Shows one of `useNearbyPosts`, and closes when it expires, is deleted or its author is blocked. */
export function PostSheet({ postId, onClose, onLayout }: PostSheetProps) {
  const { t } = useTranslation('trail');
  const session = useSession();
  const now = useNow();
  const actions = usePostActions();
  const location = useTrailLocation();
  const viewer = location.status === 'onRoute' ? location : null;
  const post = useVisiblePosts(viewer, now).find(({ id }) => id === postId);
  // The last post stays rendered while the sheet slides away.
  const [shownPost, setShownPost] = useState(post);
  if (post && post !== shownPost) setShownPost(post);

  const isPostMissing = postId !== null && !post;
  useEffect(() => {
    if (isPostMissing) onClose();
  }, [isPostMissing, onClose]);

  if (!session || !viewer || !shownPost) return null;
  const isCovered = actions.authorMenu.step !== null || actions.deletion.sheetControl.isOpen;
  return (
    <>
      <Sheet
        isBackdropClear
        onLayout={onLayout}
        isOpen={post !== undefined && !isCovered}
        onClose={onClose}
        title={t('post.sheetTitle')}
      >
        <PostContent post={shownPost} viewer={viewer} now={now} actions={actions} />
      </Sheet>
      <PostActionSheets session={session} actions={actions} />
    </>
  );
}
