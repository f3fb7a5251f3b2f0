import { MAX_POSTS_PER_DAY } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Session } from '../../controllers/session/Session';
import type { QueuedPost } from '../../controllers/trail/posts';
import { postCache } from '../../controllers/trail/trailStores';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useRuntime';
import { AppText, IconButton, Notice, Pill, Row } from '../Common';
import { PostHeader } from './PostContent';

interface QueuedPostContentProps {
  session: Session;
  post: QueuedPost;
  onDelete: (postId: string) => void;
}

/** A post that is waiting to be sent or that the server refused. */
export function QueuedPostContent({ session, post, onDelete }: QueuedPostContentProps) {
  const { t } = useTranslation(['trail', 'common']);
  const isOnline = useIsOnline();
  const { displayName } = useStore(session.userStore);
  const reason = useStore(postCache.getStore(session), (state) => state.refusalReasons[post.id]);
  const retry = useAsyncAction(() => session.queue.retryOperation(post.queueKey));

  return (
    <>
      <PostHeader
        name={displayName}
        detail={t('post.own')}
        action={
          <IconButton
            icon="trash-outline"
            tone="plain"
            label={t('post.delete')}
            onPress={() => onDelete(post.id)}
          />
        }
      />
      <AppText>{post.text}</AppText>
      {post.hasFailed ? (
        <Notice
          tone="danger"
          title={t('post.failed')}
          message={
            reason
              ? t(`refusal.${reason}`, { limit: MAX_POSTS_PER_DAY })
              : t('common:failure.unknown')
          }
          action={
            reason === 'outdated' ? undefined : { label: t('common:retry'), onPress: retry.run }
          }
        />
      ) : (
        <Row>
          <Pill
            icon="time-outline"
            tone="warning"
            label={t(isOnline ? 'post.sending' : 'common:sync.waitingForSignal')}
          />
        </Row>
      )}
    </>
  );
}
