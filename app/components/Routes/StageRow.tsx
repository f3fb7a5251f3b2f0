import { listStageNotes, type RouteLine, type Stage } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStageStats } from '../../hooks/routes/useStageStats';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Column, ElevationSparkline, Icon, Pill, Row, Touchable } from '../Common';
import { NOTE_STYLES } from './noteStyles';

/** The kinds of note that affect whether a stage can be followed on foot. */
const CAUTION_KINDS = ['closure', 'sparse', 'ferry'] as const;

interface StageRowProps {
  stage: Stage;
  line: RouteLine;
  hasSparkline: boolean;
  onPress: () => void;
}

export function StageRow({ stage, line, hasSparkline, onPress }: StageRowProps) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const stats = useStageStats(stage);
  const noteKinds = listStageNotes(stage).map(({ kind }) => kind);
  const cautionKinds = CAUTION_KINDS.filter((kind) => noteKinds.includes(kind));
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.badge}>
        <AppText variant="label" color="primaryText">
          {stage.order}
        </AppText>
      </View>
      <Column gap="none" fill>
        <AppText variant="bodyStrong">{stage.endName}</AppText>
        <AppText variant="caption" color="textMuted">
          {stats.map(({ prefix, value }) => prefix + value).join(' · ')}
        </AppText>
        {cautionKinds.length > 0 && (
          <Row gap="xs" wrap style={styles.cautions}>
            {cautionKinds.map((kind) => (
              <Pill key={kind} {...NOTE_STYLES[kind]} label={t(`notes.${kind}`)} />
            ))}
          </Row>
        )}
      </Column>
      {hasSparkline ? (
        <ElevationSparkline line={line} startKm={stage.startKm} endKm={stage.endKm} />
      ) : (
        <Icon name="chevron-forward" size={16} color="textMuted" />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  badge: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primaryTint,
  },
  cautions: { marginTop: SPACING.xs },
}));
