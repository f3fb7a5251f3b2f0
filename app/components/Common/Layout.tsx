import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, wrap, style, ...props }: LayoutProps) {
  return (
    <View
      {...props}
      style={[
        { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: LayoutProps) {
  return <Column {...props} gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
