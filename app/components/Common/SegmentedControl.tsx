import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string; badgeCount?: number }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value, label, badgeCount = 0 }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </AppText>
              <CountBadge count={badgeCount} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.tile, backgroundColor: colors.border },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tile - 3,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
}));
