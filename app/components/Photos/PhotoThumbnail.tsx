// SKELETON(photos)
import type { Photo } from '@vieira/core';
import type { StyleProp } from 'react-native';
import type { ViewStyle } from 'react-native';
export function PhotoThumbnail(_props: {
  photo: Photo;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}) {
  return null;
}
