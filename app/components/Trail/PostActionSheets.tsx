import { MAX_POSTS_PER_DAY } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import { deletePost } from '../../controllers/trail/posts';
import type { PostActions } from '../../hooks/trail/usePostActions';
import { ConfirmSheet } from '../Common';
import { PersonMenuSheets } from '../Moderation/PersonMenuSheets';

export function PostActionSheets({ session, actions }: { session: Session; actions: PostActions }) {
  const { t } = useTranslation(['trail', 'common']);
  const { item: postId, sheetControl } = actions.deletion;
  return (
    <>
      <ConfirmSheet
        isDestructive
        {...sheetControl}
        title={t('post.deleteTitle')}
        message={t('post.deleteMessage', { limit: MAX_POSTS_PER_DAY })}
        confirmLabel={t('common:delete')}
        confirmIcon="trash"
        onConfirm={() => postId && deletePost(session, postId)}
      />
      <PersonMenuSheets session={session} menu={actions.authorMenu} />
    </>
  );
}
