import { FlashList } from '@shopify/flash-list';
import { MAX_ENTRY_PHOTO_COUNT } from '@vieira/core';
import { sortBy, without } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useWalkRecords } from '../../hooks/useRecords';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, AudienceNote, Button, Card, Icon, Row, Touchable } from '../Common';
import { AddPhotosSheet } from '../Photos/AddPhotosSheet';
import { PhotoThumbnail } from '../Photos/PhotoThumbnail';

interface EntryPhotosFieldProps {
  walkId: string;
  date: string;
  photoIds: readonly string[];
  onChange: (photoIds: string[]) => void;
}

export function EntryPhotosField({ walkId, date, photoIds, onChange }: EntryPhotosFieldProps) {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const [isAdding, setIsAdding] = useState(false);
  const walkPhotos = useWalkRecords('photos', walkId);
  const attachedPhotos = photoIds.flatMap(
    (id) => walkPhotos.find((photo) => photo.id === id) ?? [],
  );
  const suggestions = walkPhotos.filter(
    (photo) => photo.date === date && !photoIds.includes(photo.id),
  );
  const remainingCount = MAX_ENTRY_PHOTO_COUNT - attachedPhotos.length;
  const attachPhotos = (ids: string[]) => onChange([...attachedPhotos.map(({ id }) => id), ...ids]);

  return (
    <Card>
      {attachedPhotos.length > 0 && (
        <Row wrap>
          {attachedPhotos.map((photo) => (
            <View key={photo.id}>
              <PhotoThumbnail photo={photo} style={styles.attachedPhoto} />
              <Touchable
                aria-label={t('entry.removePhoto')}
                onPress={() => onChange(without(photoIds, photo.id))}
                style={styles.removeTarget}
              >
                <View style={styles.removeBadge}>
                  <Icon name="close" size={16} color="onPrimary" />
                </View>
              </Touchable>
            </View>
          ))}
        </Row>
      )}
      <Button
        isCompact
        variant="tonal"
        icon="camera"
        label={t('addPhoto')}
        isDisabled={remainingCount === 0}
        onPress={() => setIsAdding(true)}
      />
      {suggestions.length > 0 && remainingCount > 0 && (
        <>
          <AppText variant="label">{t('entry.dayPhotos')}</AppText>
          <FlashList
            horizontal
            data={sortBy(suggestions, ['takenAt'])}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <PhotoThumbnail
                photo={item}
                onPress={() => attachPhotos([item.id])}
                style={styles.suggestion}
              />
            )}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
          />
        </>
      )}
      <AudienceNote text={t('entry.photosHint')} />
      <AddPhotosSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        walkId={walkId}
        date={date}
        maxCount={remainingCount}
        onAdded={attachPhotos}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  attachedPhoto: { width: 102, height: 102, borderRadius: RADIUS.tile },
  suggestion: { width: 64, height: 64, marginRight: SPACING.sm, borderRadius: RADIUS.tile },
  removeTarget: {
    position: 'absolute',
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeBadge: { padding: SPACING.xs, borderRadius: RADIUS.round, backgroundColor: colors.scrim },
}));
