import { sortPhotosNewestFirst, type Photo, type Walk } from '@vieira/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useMediaUri } from '../../hooks/photos/useMediaUri';
import { useWalkRecords } from '../../hooks/useRecords';
import { useTheme } from '../../hooks/useTheme';
import { RouteCover } from '../Covers/RouteCover';
import { LocalImage } from './MediaImage';

function CoverPhoto({ photo }: { photo: Photo }) {
  const { scrim } = useTheme().colors;
  const thumbnail = useMediaUri(photo, 'thumbnail');
  const uri = useMediaUri(photo, 'image').uri ?? thumbnail.uri;
  if (!uri) return null;
  return (
    <>
      <LocalImage uri={uri} />
      <LinearGradient
        colors={['transparent', scrim]}
        locations={[0.3, 0.85]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

/** Fills its parent with the walk's latest photo, darkened for white text, or its route's cover. */
export function WalkCover({ walk, variant }: { walk: Walk; variant: 'card' | 'hero' }) {
  const photos = useWalkRecords('photos', walk.id);
  const latestPhoto = useMemo(() => sortPhotosNewestFirst(photos)[0], [photos]);
  return (
    <>
      <RouteCover routeId={walk.routeId} variant={variant} />
      {latestPhoto && <CoverPhoto photo={latestPhoto} />}
    </>
  );
}
