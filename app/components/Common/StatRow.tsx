import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Layout';

interface StatRowProps {
  stats: readonly { value: string; label: string }[];
}

/** Large figures over small labels. Wraps when they do not fit. */
export function StatRow({ stats }: StatRowProps) {
  return (
    <Row align="flex-start" wrap>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText variant="heading" isTabular>
            {value}
          </AppText>
          <AppText variant="small" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

interface GradientStatRowProps extends StatRowProps {
  valueVariant: 'heading' | 'section';
}

/** White figures for a gradient, spread from edge to edge. */
export function GradientStatRow({ stats, valueVariant }: GradientStatRowProps) {
  return (
    <Row wrap justify="space-between">
      {stats.map(({ value, label }) => (
        <View key={label} accessible>
          <AppText variant={valueVariant} color="onPrimary">
            {value}
          </AppText>
          <AppText variant="small" color="onPrimary">
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1 } });
