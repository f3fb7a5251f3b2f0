import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Column, Touchable } from '../Common';

const OPTION_WIDTH = 80;
const OPTION_STRIDE = OPTION_WIDTH + SPACING.sm;

interface StampDateFieldProps {
  dates: readonly string[];
  today: string;
  value: string;
  onChange: (date: string) => void;
}

/** A horizontal list of the days on which the stamp can have been collected. */
export function StampDateField({ dates, today, value, onChange }: StampDateFieldProps) {
  const { t } = useTranslation(['stamps', 'common']);
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const [initialScrollIndex] = useState(Math.max(0, dates.indexOf(value) - 1));

  function renderOption(date: string) {
    const isSelected = date === value;
    return (
      <Touchable
        role="radio"
        aria-label={formatDate(date, 'long')}
        aria-checked={isSelected}
        onPress={() => onChange(date)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <AppText variant="small" color={isSelected ? 'primaryText' : 'textMuted'}>
          {date === today ? t('common:today') : formatDate(date, 'weekday')}
        </AppText>
        <AppText variant="label" color={isSelected ? 'primaryText' : 'text'} align="center">
          {formatDate(date, 'short')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Column gap="xs" role="radiogroup" aria-label={t('editor.date')}>
      <AppText variant="label">{t('editor.date')}</AppText>
      <FlatList
        horizontal
        data={dates}
        keyExtractor={(date) => date}
        initialScrollIndex={initialScrollIndex}
        getItemLayout={(_dates, index) => ({
          index,
          length: OPTION_STRIDE,
          offset: index * OPTION_STRIDE,
        })}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        renderItem={({ item }) => renderOption(item)}
      />
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    width: OPTION_WIDTH,
    alignItems: 'center',
    marginRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
