import type { GRADIENTS, WalkJournal, WalkSummary } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, GradientCard, Icon, Row, type IconName } from '../Common';

interface StatCardProps {
  gradient: keyof typeof GRADIENTS;
  icon: IconName;
  value: string;
  label: string;
}

function StatCard({ gradient, icon, value, label }: StatCardProps) {
  const styles = useStyles();
  return (
    <GradientCard gradient={gradient} style={styles.card}>
      <View style={styles.iconTile}>
        <View style={[StyleSheet.absoluteFill, styles.iconBackground]} />
        <Icon name={icon} color="onPrimary" />
      </View>
      <View accessible testID="recap-stat">
        <AppText variant="title" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {label}
        </AppText>
      </View>
    </GradientCard>
  );
}

export function RecapStats({ journal, summary }: { journal: WalkJournal; summary: WalkSummary }) {
  const { t } = useTranslation('journal');
  const { formatKm, formatMeters, formatNumber } = useFormatter();
  const stampCount = journal.stamps.length;
  const messageCount = journal.encouragements.length;
  return (
    <>
      <Row gap="md" align="stretch">
        <StatCard
          gradient="raspberry"
          icon="walk"
          value={formatKm(summary.km)}
          label={t('recap.inDays', { count: summary.dayCount })}
        />
        <StatCard
          gradient="blue"
          icon="trending-up"
          value={formatMeters(summary.ascentM)}
          label={t('recap.climbed')}
        />
      </Row>
      <Row gap="md" align="stretch">
        <StatCard
          gradient="orange"
          icon="ribbon"
          value={formatNumber(stampCount)}
          label={t('recap.stamps', { count: stampCount })}
        />
        <StatCard
          gradient="purple"
          icon="heart"
          value={formatNumber(messageCount)}
          label={t('recap.messages', { count: messageCount })}
        />
      </Row>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flex: 1, paddingRight: SPACING.xs },
  iconTile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  iconBackground: { borderRadius: RADIUS.tile, backgroundColor: colors.onPrimary, opacity: 0.2 },
}));
