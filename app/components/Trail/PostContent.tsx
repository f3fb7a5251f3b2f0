import { findVillageName, HOUR_MS, MINUTE_MS, type BulletinPost } from '@vieira/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/theme';
import type { RoutePosition } from '../../controllers/trail/trailLocation';
import type { PostActions } from '../../hooks/trail/usePostActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useOffsetFormatter } from '../../hooks/useOffsetFormatter';
import { useSession } from '../../hooks/useSession';
import { AppText, Avatar, Column, IconButton, Pill, Row } from '../Common';

interface PostHeaderProps {
  name: string;
  detail: string;
  /** An icon button. */
  action: ReactNode;
}

export function PostHeader({ name, detail, action }: PostHeaderProps) {
  return (
    <Row gap="md" style={{ marginRight: -SPACING.sm }}>
      <Avatar name={name} size={40} />
      <Column fill gap="none">
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </Column>
      {action}
    </Row>
  );
}

interface PostContentProps {
  post: BulletinPost;
  viewer: RoutePosition;
  now: number;
  actions: PostActions;
}

/** A published post, for a card in the feed or for a sheet. */
export function PostContent({ post, viewer, now, actions }: PostContentProps) {
  const { t } = useTranslation('trail');
  const { formatAge, formatQuantity } = useFormatter();
  const { describeOffset } = useOffsetFormatter();
  const { id, authorId, authorName: name } = post;
  const isOwnPost = useSession()?.userId === authorId;
  const offsetKm = post.kmAlong - viewer.kmAlong;
  const directionIcon = offsetKm > 0 ? 'arrow-up' : 'arrow-down';
  const remainingMs = post.expiresAt - now;
  const isLastHour = remainingMs < HOUR_MS;
  const duration = isLastHour
    ? formatQuantity(Math.ceil(remainingMs / MINUTE_MS), 'min')
    : formatQuantity(Math.round(remainingMs / HOUR_MS), 'h');

  const action = isOwnPost ? (
    <IconButton
      icon="trash-outline"
      tone="plain"
      label={t('post.delete')}
      onPress={() => actions.deletion.openSheet(id)}
    />
  ) : (
    <IconButton
      icon="ellipsis-horizontal"
      tone="plain"
      label={t('post.options', { name })}
      onPress={() =>
        actions.authorMenu.openMenu({ person: { userId: authorId, displayName: name }, postId: id })
      }
    />
  );

  return (
    <>
      <PostHeader
        name={name}
        detail={`${findVillageName(viewer.route, post.kmAlong)} · ${formatAge(post.createdAt, now)}`}
        action={action}
      />
      <AppText>{post.text}</AppText>
      <Row wrap>
        <Pill
          icon={offsetKm === 0 ? 'location' : directionIcon}
          tone={offsetKm < 0 ? 'info' : 'primary'}
          label={describeOffset(offsetKm)}
        />
        <Pill
          icon="hourglass-outline"
          tone={isLastHour ? 'warning' : 'neutral'}
          label={t('post.timeLeft', { duration })}
        />
      </Row>
    </>
  );
}
