import { DARK_COLORS } from '@vieira/core';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { MissingContentScreen } from '../components/Common';
import { DeletePhotosSheet } from '../components/Photos/DeletePhotosSheet';
import { PhotoPager } from '../components/Photos/PhotoPager';
import { ViewerFooter, ViewerHeader } from '../components/Photos/ViewerBars';
import { useViewedPhoto } from '../hooks/photos/useViewedPhoto';
import type { ScreenProps } from '../navigation/types';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { photos, index, setIndex } = useViewedPhoto(route.params.photoId);
  const pagerRef = useRef<GalleryRefType>(null);
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const closeViewer = () => navigation.goBack();
  const photo = photos[index];
  const [isInitialPhotoMissing] = useState(!photo);
  const isLastPhotoDeleted = !photo && !isInitialPhotoMissing;

  useEffect(() => {
    if (isLastPhotoDeleted) navigation.goBack();
  }, [isLastPhotoDeleted, navigation]);

  if (isInitialPhotoMissing) return <MissingContentScreen />;
  if (!photo) return <View style={styles.screen} />;

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <PhotoPager
        ref={pagerRef}
        photos={photos}
        index={index}
        onIndexChange={setIndex}
        onTap={() => setAreBarsVisible((isVisible) => !isVisible)}
        onSwipeDown={closeViewer}
      />
      {areBarsVisible && (
        <>
          <ViewerHeader photo={photo} onClose={closeViewer} />
          <ViewerFooter
            photo={photo}
            index={index}
            photoCount={photos.length}
            onSelectIndex={(nextIndex) => pagerRef.current?.setIndex(nextIndex)}
            onDelete={() => setIsDeleteSheetOpen(true)}
          />
        </>
      )}
      <DeletePhotosSheet
        photoIds={[photo.id]}
        isOpen={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: DARK_COLORS.background },
});
