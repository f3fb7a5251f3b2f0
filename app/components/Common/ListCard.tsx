import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

interface ListCardItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a `ListCard`, for virtualized lists. */
export function ListCardItem({ children, isFirst, isLast }: ListCardItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View style={useStyles().card}>
      {Children.map(rows, (row, index) => (
        <ListCardItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderRadius: RADIUS.card, boxShadow: SHADOWS.card },
  item: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { height: 1, backgroundColor: colors.border },
}));
