import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import type { JournalEntry, Photo } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText, Button, Column, IconButton, Row, SyncStatusPill } from '../Common';
import { PhotoStrip } from './PhotoStrip';

const MAX_UNCOLLAPSED_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 6;

interface EntryItemProps {
  entry: JournalEntry;
  photos: readonly Photo[];
}

export function EntryItem({ entry: { id, walkId, text }, photos }: EntryItemProps) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);
  const isCollapsed = !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <Column style={styles.item}>
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      <Row gap="none" align="flex-start">
        <Column fill gap="sm" align="flex-start">
          <AppText
            numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
            style={styles.text}
          >
            {text}
          </AppText>
          {isCollapsed && (
            <Button
              isCompact
              variant="tonal"
              icon="chevron-down"
              label={t('entry.readMore')}
              onPress={() => setIsExpanded(true)}
            />
          )}
          <SyncStatusPill collection="journalEntries" id={id} />
        </Column>
        <Column style={styles.editButton}>
          <IconButton
            icon="create-outline"
            tone="plain"
            label={t('entry.edit')}
            onPress={() => navigation.navigate('EntryEditor', { walkId, entryId: id })}
          />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: SPACING.lg },
  text: { alignSelf: 'stretch' },
  editButton: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
