import type { Photo, Stamp } from '@vieira/core';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useMediaUri } from '../../hooks/photos/useMediaUri';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from '../Common';

/** Fills its parent with a local file. Decorative: the parent carries the label. */
export function LocalImage({ uri, blurRadius }: { uri: string; blurRadius?: number }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image
        source={{ uri }}
        recyclingKey={uri}
        blurRadius={blurRadius}
        // The disk cache would keep a copy of a deleted photo.
        cachePolicy="memory"
        accessibilityLabel=""
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** Fills its parent with the record's thumbnail, or with a placeholder until it is available. */
export function ThumbnailImage({ record }: { record: Photo | Stamp }) {
  const styles = useStyles();
  const { uri, isUnavailable } = useMediaUri(record, 'thumbnail');
  const placeholderIcon = isUnavailable ? 'cloud-offline-outline' : 'image-outline';
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      {uri ? <LocalImage uri={uri} /> : <Icon name={placeholderIcon} size={24} color="textMuted" />}
    </View>
  );
}

/** Fills its parent with the record's image, and shows the thumbnail while that loads. */
export function FullImage({ record }: { record: Photo | Stamp }) {
  const { uri } = useMediaUri(record, 'image');
  return (
    <>
      <ThumbnailImage record={record} />
      {uri ? <LocalImage uri={uri} /> : null}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.border },
}));
