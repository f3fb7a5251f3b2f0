import type { Stamp } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS } from '../../constants/theme';
import type { PhotoSource } from '../../services/photos/PhotoPicker';
import { AppText, Button, Row } from '../Common';
import { FullImage, LocalImage } from '../Photos/MediaImage';
import { PassportPaper } from './PassportPaper';
import { AddStampSlot } from './StampSlots';

interface StampPhotoFieldProps {
  stamp: Stamp | null;
  /** A newly picked file, shown instead of the stamp's saved image. */
  photoUri?: string;
  isMissing: boolean;
  onPick: (source: PhotoSource) => void;
}

export function StampPhotoField({ stamp, photoUri, isMissing, onPick }: StampPhotoFieldProps) {
  const { t } = useTranslation('stamps');
  const image = photoUri ? <LocalImage uri={photoUri} /> : stamp && <FullImage record={stamp} />;
  return (
    <>
      <PassportPaper title={t('passport')}>
        <View style={styles.slot}>
          {image ? (
            <View accessible role="img" aria-label={t('editor.preview')} style={styles.preview}>
              {image}
            </View>
          ) : (
            <AddStampSlot label={t('editor.photograph')} onPress={() => onPick('camera')} />
          )}
        </View>
        {isMissing && (
          <AppText role="alert" variant="label" color="danger" align="center">
            {t('editor.photoRequired')}
          </AppText>
        )}
      </PassportPaper>
      <Row align="stretch">
        <Button
          grow
          isCompact
          variant="tonal"
          icon="camera"
          label={t(image ? 'editor.retake' : 'editor.camera')}
          onPress={() => onPick('camera')}
        />
        <Button
          grow
          isCompact
          variant="tonal"
          icon="images"
          label={t('editor.library')}
          onPress={() => onPick('library')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  slot: { width: '68%', alignSelf: 'center' },
  preview: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
    boxShadow: SHADOWS.floating,
  },
});
