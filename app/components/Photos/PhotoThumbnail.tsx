import type { Photo } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useUploadState } from '../../hooks/photos/useUploadState';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon, Touchable } from '../Common';
import { ThumbnailImage } from './MediaImage';
import { UploadBadge } from './UploadStatus';

interface PhotoThumbnailProps {
  photo: Photo;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes the thumbnail a checkbox. */
  isSelected?: boolean;
  /** Must give the thumbnail its size. */
  style?: StyleProp<ViewStyle>;
}

function SelectionOverlay({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectionBorder]} />}
      <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
        {isSelected && <Icon name="checkmark" size={16} color="onPrimary" />}
      </View>
    </>
  );
}

export function PhotoThumbnail(props: PhotoThumbnailProps) {
  const { photo, onPress, onLongPress, isSelected, style } = props;
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const uploadState = useUploadState(photo);
  const description = t('photoLabel', { date: useFormatter().formatDate(photo.date, 'long') });
  const label = uploadState ? `${description}. ${t(`upload.${uploadState}`)}` : description;
  const content = (
    <>
      <ThumbnailImage record={photo} />
      {uploadState && <UploadBadge state={uploadState} />}
      {isSelected !== undefined && <SelectionOverlay isSelected={isSelected} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={[styles.frame, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.frame, style]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { borderRadius: RADIUS.tile, overflow: 'hidden' },
  selectionBorder: { borderRadius: RADIUS.tile, borderWidth: 3, borderColor: colors.primary },
  checkbox: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.scrim,
  },
  checkedBox: { backgroundColor: colors.primary },
}));
