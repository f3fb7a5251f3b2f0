import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { buildPhotoGridRows, PHOTO_GRID_COLUMN_COUNT, type Photo } from '@vieira/core';
import { range } from 'es-toolkit';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { PhotoSelection } from '../../hooks/photos/usePhotoSelection';
import { useDayTitle } from '../../hooks/useDayTitle';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { Column, Row, SectionHeader, Skeleton, useScreenContentStyle } from '../Common';
import { PhotoThumbnail } from './PhotoThumbnail';

const COLUMN_INDEXES = range(PHOTO_GRID_COLUMN_COUNT);
const SKELETON_ROW_COUNT = 3;

function DayHeader({ walkId, date }: { walkId: string; date: string }) {
  const title = useDayTitle(walkId, date);
  const { formatDate } = useFormatter();
  return (
    <View style={styles.header}>
      <SectionHeader icon="calendar" title={title} detail={formatDate(date, 'long')} />
    </View>
  );
}

function PhotoRow({ photos, selection }: { photos: Photo[]; selection: PhotoSelection }) {
  const navigation = useNavigation();
  const { device } = useServices();
  const { selectedIds, togglePhoto } = selection;

  function handlePress(photoId: string): void {
    if (selectedIds) togglePhoto(photoId);
    else navigation.navigate('PhotoViewer', { photoId });
  }

  function handleLongPress(photoId: string): void {
    device.playHaptic('impact');
    togglePhoto(photoId);
  }

  return (
    <Row gap="xs" style={styles.row}>
      {/* Keyed by column, so that a recycled row reuses its views. */}
      {COLUMN_INDEXES.map((columnIndex) => {
        const photo = photos[columnIndex];
        if (!photo) return <View key={columnIndex} style={styles.cell} />;
        return (
          <PhotoThumbnail
            key={columnIndex}
            photo={photo}
            isSelected={selectedIds?.includes(photo.id)}
            onPress={() => handlePress(photo.id)}
            onLongPress={() => handleLongPress(photo.id)}
            style={styles.cell}
          />
        );
      })}
    </Row>
  );
}

interface PhotoListProps {
  walkId: string;
  photos: readonly Photo[];
  selection: PhotoSelection;
}

export function PhotoList({ walkId, photos, selection }: PhotoListProps) {
  const rows = useMemo(() => buildPhotoGridRows(photos), [photos]);
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      // A new day is inserted at the top and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...useScreenContentStyle(), paddingTop: 0 }}
      renderItem={({ item: row }) =>
        row.type === 'header' ? (
          <DayHeader walkId={walkId} date={row.date} />
        ) : (
          <PhotoRow photos={row.photos} selection={selection} />
        )
      }
    />
  );
}

export function PhotoListSkeleton() {
  return (
    <Column gap="xs" style={useScreenContentStyle()}>
      {range(SKELETON_ROW_COUNT).map((rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {COLUMN_INDEXES.map((columnIndex) => (
            <Skeleton key={columnIndex} height={112} style={styles.skeletonCell} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
  row: { paddingBottom: SPACING.xs },
  cell: { flex: 1, aspectRatio: 1 },
  skeletonCell: { flex: 1 },
});
