import { Switch } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          trackColor={{ true: colors.primary, false: colors.textMuted }}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
