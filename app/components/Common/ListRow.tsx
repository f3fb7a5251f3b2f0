import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** Static content at the end. Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  /** A separate control after the row's own touch target. */
  action?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  subtitleLineCount?: number;
  onPress?: () => void;
}

function DefaultTrailing({ isSelected, onPress, action }: ListRowProps) {
  if (isSelected) return <Icon name="checkmark-circle" size={24} color="primaryText" />;
  if (isSelected === false) return <Icon name="ellipse-outline" size={24} color="textMuted" />;
  return onPress && !action ? <Icon name="chevron-forward" size={18} color="textMuted" /> : null;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, leading, trailing, action, isSelected, onPress } = props;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column gap="none" fill>
        <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={props.subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing === undefined ? <DefaultTrailing {...props} /> : trailing}
    </>
  );

  return (
    <Row>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          onPress={onPress}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
});
