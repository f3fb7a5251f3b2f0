import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

/** An unread count. Renders nothing for 0. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText variant="smallStrong" color="onPrimary" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
