import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { RouteCover } from './RouteCover';

export function RouteThumbnail({ routeId, size = 44 }: { routeId: string; size?: number }) {
  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      <RouteCover routeId={routeId} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: RADIUS.tile, overflow: 'hidden' },
});
