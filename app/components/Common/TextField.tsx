import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { countCharacters } from '@vieira/core';
import { useContext, useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONTS, MAX_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { IsInSheetContext } from './SheetPanel';

/** The counter appears when the text reaches this fraction of the limit. */
const COUNTER_THRESHOLD = 0.7;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never cut off. */
  characterLimit?: number;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, error, hint, characterLimit, icon, trailing, ...inputProps } =
    props;
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const limit = characterLimit ?? Infinity;
  const characterCount = countCharacters(props.value);
  const hasCounter = characterCount >= limit * COUNTER_THRESHOLD;
  const note = error ?? hint;

  return (
    <Column gap="xs">
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <Row
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        {icon && <Icon name={icon} size={18} color="textMuted" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multilineInput, props.style]}
        />
        {trailing}
      </Row>
      {(note !== undefined || hasCounter) && (
        <Row align="flex-start">
          <AppText
            role={error ? 'alert' : undefined}
            variant="small"
            color={error ? 'danger' : 'textMuted'}
            style={styles.note}
          >
            {note}
          </AppText>
          {hasCounter && (
            <AppText variant="small" color={characterCount > limit ? 'danger' : 'textMuted'}>
              {`${formatNumber(characterCount)} / ${formatNumber(limit)}`}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    paddingLeft: 14,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: SPACING.md,
    paddingLeft: 0,
    paddingRight: 14,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
  note: { flex: 1 },
}));
