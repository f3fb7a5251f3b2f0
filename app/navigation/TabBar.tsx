import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CountBadge, Icon, Touchable } from '../components/Common';
import { ActiveWalkBar } from '../components/Walk/ActiveWalkBar';
import { RADIUS, SPACING } from '../constants/theme';
import { useUnreadConversationCount } from '../hooks/connections/useUnreadConversationCount';
import { useUnreadEncouragementCount } from '../hooks/followers/useUnreadEncouragementCount';
import { createStylesHook } from '../hooks/useTheme';
import type { TabParamList } from './types';

const TABS = [
  { name: 'Routes', icon: 'trail-sign' },
  { name: 'Map', icon: 'map' },
  { name: 'Trail', icon: 'people' },
  { name: 'Journal', icon: 'book' },
  { name: 'Profile', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCounts: Partial<Record<keyof TabParamList, number>> = {
    Trail: useUnreadConversationCount(),
    Journal: useUnreadEncouragementCount(),
  };

  return (
    <View style={styles.container}>
      <ActiveWalkBar />
      <View role="tablist" style={[styles.tabs, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'primaryText' : 'textMuted';
          const title = t(`tabs.${name}`);
          const count = unreadCounts[name] ?? 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              aria-label={count > 0 ? t('tabWithUnread', { title, count }) : title}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.iconBox, isSelected && styles.selectedIconBox]}>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
                <View style={styles.badge}>
                  <CountBadge count={count} />
                </View>
              </View>
              <AppText
                variant={isSelected ? 'smallStrong' : 'small'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {title}
              </AppText>
              <View style={[styles.dot, isSelected && styles.selectedDot]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  iconBox: {
    width: 48,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
  selectedIconBox: { backgroundColor: colors.primaryTint },
  badge: { position: 'absolute', top: -3, right: -1 },
  dot: { width: 4, height: 4, borderRadius: RADIUS.round, backgroundColor: colors.surface },
  selectedDot: { backgroundColor: colors.primary },
}));
