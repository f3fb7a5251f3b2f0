import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { TRAIL_RANGE_KM, type BulletinPost } from '@vieira/core';
import { unionBy } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import type { Session } from '../../controllers/session/Session';
import { listQueuedPosts, type QueuedPost } from '../../controllers/trail/posts';
import type { OnRouteLocation } from '../../controllers/trail/trailLocation';
import { getRowCountStore, postCache, showMoreRows } from '../../controllers/trail/trailStores';
import { watchPosts } from '../../controllers/trail/watchPosts';
import { useVisiblePosts } from '../../hooks/trail/useNearbyPosts';
import { usePostActions } from '../../hooks/trail/usePostActions';
import { useTrailListener } from '../../hooks/trail/useTrailListener';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useQueuedOperations } from '../../hooks/useQueuedOperations';
import {
  Button,
  Card,
  EmptyState,
  ScreenScroll,
  SectionHeader,
  useScreenContentStyle,
} from '../Common';
import { PostActionSheets } from './PostActionSheets';
import { PostComposerSheet } from './PostComposerSheet';
import { PostContent } from './PostContent';
import { QueuedPostContent } from './QueuedPostContent';
import { TrailListFrame } from './TrailListFrame';

type BoardItem = BulletinPost | QueuedPost;

export function BoardSection({
  session,
  location,
}: {
  session: Session;
  location: OnRouteLocation;
}) {
  const { t } = useTranslation('trail');
  const distance = useFormatter().formatKm(TRAIL_RANGE_KM, 0);
  const contentStyle = useScreenContentStyle();
  const now = useNow();
  const actions = usePostActions();
  const listRef = useRef<FlashListRef<BoardItem>>(null);
  const [isComposing, setIsComposing] = useState(false);

  const listener = useTrailListener(watchPosts, location);
  const { isComplete, currentAt } = useStore(postCache.getStore(session));
  const rowCount = useStore(getRowCountStore(session), (rowCounts) => rowCounts.posts);
  const posts = useVisiblePosts(location, now);
  const queuedPosts = listQueuedPosts(useQueuedOperations()).reverse();
  const items = unionBy<BoardItem, string>(queuedPosts, posts.slice(0, rowCount), ({ id }) => id);
  const isLive = listener.status === 'live';
  const hasOlderPosts = posts.length > rowCount || (isLive && !isComplete);
  const isEmpty = isLive && items.length === 0;
  const composeAction = {
    label: t('board.write'),
    icon: 'create',
    onPress: () => setIsComposing(true),
  } as const;

  const newestQueuedId = queuedPosts[0]?.id;
  useEffect(() => {
    if (newestQueuedId) listRef.current?.scrollToTop({ animated: true });
  }, [newestQueuedId]);

  const renderItem = ({ item }: { item: BoardItem }) => (
    <Card style={styles.card}>
      {'queueKey' in item ? (
        <QueuedPostContent session={session} post={item} onDelete={actions.deletion.openSheet} />
      ) : (
        <PostContent post={item} viewer={location} now={now} actions={actions} />
      )}
    </Card>
  );

  return (
    <>
      <TrailListFrame
        listener={listener}
        walk={location.walk}
        hasItems={items.length > 0}
        currentAt={currentAt}
      >
        {isEmpty ? (
          <ScreenScroll>
            <EmptyState
              icon="chatbubble-ellipses"
              accentIcons={['water', 'cafe']}
              title={t('board.empty.title')}
              message={t('board.empty.message')}
              action={composeAction}
            />
          </ScreenScroll>
        ) : (
          <FlashList
            ref={listRef}
            data={items}
            renderItem={renderItem}
            keyExtractor={({ id }) => id}
            contentContainerStyle={contentStyle}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <SectionHeader
                icon="chatbubble-ellipses"
                title={t('board.title')}
                detail={t('board.range', { distance })}
              />
            }
            ListFooterComponent={
              <View style={styles.footer}>
                {hasOlderPosts && (
                  <Button
                    variant="tonal"
                    label={t('board.older')}
                    onPress={() => showMoreRows(session, 'posts')}
                  />
                )}
              </View>
            }
          />
        )}
      </TrailListFrame>
      {!isEmpty && <Button {...composeAction} style={styles.composeButton} />}
      <PostComposerSheet isOpen={isComposing} onClose={() => setIsComposing(false)} />
      <PostActionSheets session={session} actions={actions} />
    </>
  );
}

/** Lets the last post scroll clear of the floating button. */
const COMPOSE_BUTTON_CLEARANCE = 64;

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  footer: { paddingTop: SPACING.md, paddingBottom: COMPOSE_BUTTON_CLEARANCE },
  composeButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.round,
    boxShadow: SHADOWS.floating,
  },
});
