import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { Card } from '../Common';
import { RouteCover } from '../Covers/RouteCover';

/** A card under a full-width route illustration. */
export function CoverCard({ routeId, children }: { routeId: string; children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <View style={styles.cover}>
        <RouteCover routeId={routeId} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, borderRadius: RADIUS.cover },
  cover: {
    height: 150,
    marginHorizontal: -SPACING.lg,
    borderTopLeftRadius: RADIUS.cover,
    borderTopRightRadius: RADIUS.cover,
    overflow: 'hidden',
  },
});
