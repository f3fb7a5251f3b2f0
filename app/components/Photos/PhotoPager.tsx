import type { Photo } from '@vieira/core';
import { useCallback, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { SPACING } from '../../constants/theme';
import { useMediaUri } from '../../hooks/photos/useMediaUri';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { FullImage, LocalImage } from './MediaImage';

/** The current photo and one on each side. */
const MOUNTED_PHOTO_COUNT = 3;
const MAX_ZOOM_SCALE = 4;

function BlurredBackdrop({ photo }: { photo: Photo }) {
  const { uri } = useMediaUri(photo, 'thumbnail');
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {uri ? <LocalImage uri={uri} blurRadius={40} /> : null}
    </View>
  );
}

interface PhotoPagerProps {
  ref: Ref<GalleryRefType>;
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  onSwipeDown: () => void;
}

/** Fills its parent with photos that can be swiped, pinched and double-tapped. */
export function PhotoPager({
  ref,
  photos,
  index,
  onIndexChange,
  onTap,
  onSwipeDown,
}: PhotoPagerProps) {
  const { width, height, onLayout } = useLayoutSize();
  const currentPhoto = photos[index];
  const renderPhoto = useCallback(
    (photo: Photo) => (
      <View style={fitContainer(photo.width / photo.height, { width, height })}>
        <FullImage record={photo} />
      </View>
    ),
    [width, height],
  );

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {currentPhoto && <BlurredBackdrop photo={currentPhoto} />}
      {width > 0 && (
        <Gallery
          // The gallery keeps its own index, which an insertion or deletion invalidates.
          key={photos.length}
          ref={ref}
          data={photos}
          initialIndex={index}
          keyExtractor={(photo) => photo.id}
          renderItem={renderPhoto}
          windowSize={MOUNTED_PHOTO_COUNT}
          maxScale={MAX_ZOOM_SCALE}
          gap={SPACING.lg}
          tapOnEdgeToItem={false}
          onIndexChange={onIndexChange}
          onTap={onTap}
          onSwipe={(direction) => {
            if (direction === 'down') onSwipeDown();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.3 },
});
