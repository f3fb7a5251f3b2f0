import { getLocalDate, type Encouragement } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Column, Icon, IconButton, Pill, Row } from '../Common';

interface EncouragementCardProps {
  encouragement: Encouragement;
  isHighlighted?: boolean;
  isNew?: boolean;
  /** For a card that is not under a day's heading. */
  isDateShown?: boolean;
  onDelete?: () => void;
}

export function EncouragementCard({
  encouragement: { senderName, text, sentAt, readAt },
  isHighlighted = false,
  isNew = readAt === null,
  isDateShown = false,
  onDelete,
}: EncouragementCardProps) {
  const { t } = useTranslation('followers');
  const { formatDate, formatTime } = useFormatter();
  const styles = useStyles();

  return (
    <Column
      gap="sm"
      testID={isHighlighted ? 'highlighted-encouragement' : undefined}
      style={[styles.card, isHighlighted && styles.highlightedCard]}
    >
      <Row align="flex-start">
        <Icon name="heart" size={18} color="primaryText" />
        <Column gap="none" fill>
          <AppText variant="label" color="primaryText">
            {senderName}
          </AppText>
          {isDateShown && (
            <AppText variant="small" color="textMuted">
              {formatDate(getLocalDate(sentAt), 'short')} · {formatTime(sentAt)}
            </AppText>
          )}
        </Column>
        {isNew && <Pill tone="solid" label={t('messages.new')} />}
        {!isDateShown && (
          <AppText variant="caption" color="primaryText">
            {formatTime(sentAt)}
          </AppText>
        )}
        {onDelete && (
          <Column style={styles.deleteButton}>
            <IconButton
              icon="trash-outline"
              tone="plain"
              label={t('messages.delete', { name: senderName })}
              onPress={onDelete}
            />
          </Column>
        )}
      </Row>
      <AppText selectable>{text}</AppText>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: 14,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.primaryTint,
    backgroundColor: colors.primaryTint,
  },
  highlightedCard: { borderColor: colors.primary, boxShadow: SHADOWS.floating },
  deleteButton: { margin: -SPACING.md, marginLeft: -SPACING.xs },
}));
