import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Encouragement } from '@vieira/core';
import { orderBy } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { deleteEncouragement } from '../../controllers/followers/encouragements';
import { useMarkEncouragementsRead } from '../../hooks/followers/useMarkEncouragementsRead';
import { useIsRestoring, useRecord, useWalkRecords } from '../../hooks/useRecords';
import { useIsOnline, useServices } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useSheetItem } from '../../hooks/useSheetItem';
import {
  ConfirmSheet,
  EmptyState,
  Notice,
  ScreenScroll,
  Skeleton,
  useScreenContentStyle,
} from '../Common';
import { EncouragementCard } from './EncouragementCard';
import { NotificationNotice } from './NotificationNotice';

interface EncouragementListProps {
  walkId: string;
  highlightedId?: string;
}

function EmptyMessages({ walkId, isFinished }: { walkId: string; isFinished: boolean }) {
  const { t } = useTranslation('followers');
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('Followers', { walkId });
  return (
    <ScreenScroll>
      <EmptyState
        icon="heart"
        accentIcons={['chatbubble', 'home']}
        title={t(isFinished ? 'messages.finishedTitle' : 'messages.emptyTitle')}
        message={t(isFinished ? 'messages.finishedMessage' : 'messages.emptyMessage')}
        action={
          isFinished ? undefined : { label: t('messages.invite'), icon: 'person-add', onPress }
        }
      />
    </ScreenScroll>
  );
}

function MessagePlaceholder() {
  const { t } = useTranslation('followers');
  return (
    <View style={styles.item}>
      {useIsOnline() ? (
        <Skeleton height={104} />
      ) : (
        <Notice tone="warning" icon="cloud-offline" message={t('messages.awaitingSignal')} />
      )}
    </View>
  );
}

/** A walk's received messages, newest first. Render it as the body of a `Screen`. */
export function EncouragementList({ walkId, highlightedId }: EncouragementListProps) {
  const { t } = useTranslation(['followers', 'common']);
  const session = useSession();
  const contentStyle = useScreenContentStyle();
  const listRef = useRef<FlashListRef<Encouragement>>(null);
  const [openedAt] = useState(useServices().clock.getTime);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const { item: selection, openSheet, sheetControl } = useSheetItem<Encouragement>();
  useMarkEncouragementsRead(walkId);

  const encouragements = orderBy(useWalkRecords('encouragements', walkId), ['sentAt'], ['desc']);
  const highlightedIndex = encouragements.findIndex(({ id }) => id === highlightedId);
  // A push can arrive before the phone has pulled its message.
  const isHighlightPending =
    highlightedId !== undefined &&
    highlightedIndex === -1 &&
    !session?.records.encouragements.isDeleted(highlightedId);
  const isFinished = useRecord('walks', walkId)?.status === 'finished';
  const hasFollowers = useWalkRecords('followInvites', walkId).some(
    ({ status }) => status === 'active',
  );
  const isLoading = useIsRestoring('encouragements') || isHighlightPending;

  useEffect(() => {
    if (!isListLoaded || highlightedIndex === -1) return;
    void listRef.current?.scrollToIndex({ index: highlightedIndex, viewPosition: 0.5 });
  }, [isListLoaded, highlightedIndex, highlightedId]);

  const renderItem = ({ item }: { item: Encouragement }) => (
    <View style={styles.item}>
      <EncouragementCard
        encouragement={item}
        isDateShown
        isHighlighted={item.id === highlightedId}
        isNew={item.readAt === null || item.readAt >= openedAt}
        onDelete={() => openSheet(item)}
      />
    </View>
  );

  return (
    <>
      {session && hasFollowers && !isFinished && <NotificationNotice session={session} isBanner />}
      {encouragements.length === 0 && !isLoading ? (
        <EmptyMessages walkId={walkId} isFinished={isFinished} />
      ) : (
        <FlashList
          ref={listRef}
          data={encouragements}
          keyExtractor={({ id }) => id}
          renderItem={renderItem}
          ListHeaderComponent={isLoading ? MessagePlaceholder : null}
          contentContainerStyle={contentStyle}
          maintainVisibleContentPosition={{ disabled: true }}
          onLoad={() => setIsListLoaded(true)}
        />
      )}
      {session && selection && (
        <ConfirmSheet
          {...sheetControl}
          isDestructive
          title={t('messages.deleteTitle')}
          message={t('messages.deleteMessage', { name: selection.senderName })}
          confirmLabel={t('common:delete')}
          confirmIcon="trash"
          onConfirm={() => deleteEncouragement(session, selection.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });
