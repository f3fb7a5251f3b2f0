import type { WalkDay } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { useRecordingProblem } from '../../hooks/walk/useRecordingProblem';
import { AppText, Icon, Row } from '../Common';

const STATUS_ICONS = {
  planned: { name: 'calendar', color: 'info', size: 14 },
  recording: { name: 'ellipse', color: 'primary', size: 10 },
  notRecording: { name: 'alert-circle', color: 'danger', size: 16 },
  paused: { name: 'pause', color: 'warning', size: 14 },
  betweenStages: { name: 'moon', color: 'primaryText', size: 14 },
} as const;

export function WalkStatusPill({ day }: { day: WalkDay }) {
  const { t } = useTranslation('walk');
  const status = useRecordingProblem(day.stage) ? 'notRecording' : day.phase;
  return (
    <Row aria-live="polite" style={useStyles().pill}>
      <Icon {...STATUS_ICONS[status]} />
      <AppText variant="label" numberOfLines={1}>
        {t(`phase.${status}`)}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
