import { useNavigation } from '@react-navigation/native';
import type { Photo } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Row, Touchable } from '../Common';
import { PhotoThumbnail } from '../Photos/PhotoThumbnail';

/** Width over height of a tile, by the number of tiles. More tiles are square. */
const ASPECT_RATIOS: Record<number, number> = { 1: 2, 2: 1.25 };

interface PhotoStripProps {
  photos: readonly Photo[];
  maxTileCount?: number;
}

/** One row of thumbnails. The last tile counts the photos that do not fit. */
export function PhotoStrip({ photos, maxTileCount = 3 }: PhotoStripProps) {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const navigation = useNavigation();
  const tiles = photos.slice(0, maxTileCount);
  const aspectRatio = ASPECT_RATIOS[tiles.length] ?? 1;

  return (
    <Row gap="xs">
      {tiles.map((photo, index) => {
        const openPhoto = () => navigation.navigate('PhotoViewer', { photoId: photo.id });
        const remainingCount = photos.length - index;
        const hasCounter = index === maxTileCount - 1 && remainingCount > 1;
        return (
          <View key={photo.id} testID="photo-tile" style={[styles.tile, { aspectRatio }]}>
            <PhotoThumbnail
              photo={photo}
              onPress={hasCounter ? undefined : openPhoto}
              style={styles.thumbnail}
            />
            {hasCounter && (
              <Touchable
                aria-label={t('days.morePhotos', { count: remainingCount })}
                onPress={openPhoto}
                style={[StyleSheet.absoluteFill, styles.counter]}
              >
                <AppText variant="section" color="onPrimary">{`+${remainingCount}`}</AppText>
              </Touchable>
            )}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: { flex: 1, borderRadius: RADIUS.tile, overflow: 'hidden' },
  thumbnail: { width: '100%', height: '100%' },
  counter: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));
