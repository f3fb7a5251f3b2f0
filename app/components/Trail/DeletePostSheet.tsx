import { MAX_POSTS_PER_DAY } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import { deletePost } from '../../controllers/trail/posts';
import { ConfirmSheet } from '../Common';

interface DeletePostSheetProps {
  session: Session;
  /** Null closes the sheet. */
  postId: string | null;
  onClose: () => void;
}

export function DeletePostSheet({ session, postId, onClose }: DeletePostSheetProps) {
  const { t } = useTranslation(['trail', 'common']);
  return (
    <ConfirmSheet
      isDestructive
      isOpen={postId !== null}
      onClose={onClose}
      title={t('post.deleteTitle')}
      message={t('post.deleteMessage', { limit: MAX_POSTS_PER_DAY })}
      confirmLabel={t('common:delete')}
      confirmIcon="trash"
      onConfirm={() => postId && deletePost(session, postId)}
    />
  );
}
