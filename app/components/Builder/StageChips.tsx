import type { DraftStage } from '@vieira/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Icon, Row, Touchable } from '../Common';

interface StageChipsProps {
  stages: readonly DraftStage[];
  /** Scrolls to the last stage as it grows. */
  isFollowingEnd: boolean;
  onEditStage: (endWaypointIndex: number) => void;
}

export function StageChips({ stages, isFollowingEnd, onEditStage }: StageChipsProps) {
  const { t } = useTranslation(['builder', 'common']);
  const { formatKm } = useFormatter();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => {
        if (isFollowingEnd) scrollRef.current?.scrollToEnd();
      }}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {stages.map(({ order, km, endName, endWaypointIndex }) => (
        <Touchable key={order} onPress={() => onEditStage(endWaypointIndex)} style={styles.chip}>
          <AppText variant="smallStrong" color="primaryText" isTabular>
            {`${t('common:stageTitle', { order })} · ${formatKm(km)}`}
          </AppText>
          <Row justify="space-between">
            <AppText variant="bodyStrong" numberOfLines={1}>
              {endName}
            </AppText>
            <Icon name="pencil" size={14} color="textMuted" />
          </Row>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scroll: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: {
    maxWidth: 220,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
