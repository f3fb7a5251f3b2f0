import { useState } from 'react';
import { ScrollView } from 'react-native';
import { AppText, Column, Row, Touchable } from '../../app/components/Common';
import { RADIUS, SPACING } from '../../app/constants/theme';
import type { Runtime } from '../../app/controllers/runtime/Runtime';
import { createStylesHook } from '../../app/hooks/useTheme';
import type { Simulators } from '../fakes/createSimulators';
import { listControlGroups } from './listControlGroups';

export interface ControlPanelProps {
  runtime: Runtime;
  simulators: Simulators;
}

export function ControlPanel({ runtime, simulators }: ControlPanelProps) {
  const styles = useStyles();
  const [status, setStatus] = useState('Sign in as Anna to see a walk in progress.');

  async function runControl(description: string, action: () => unknown): Promise<void> {
    setStatus(description);
    try {
      await action();
    } catch (error) {
      setStatus(String(error));
    }
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Column gap="none">
        <AppText variant="section">Development controls</AppText>
        <AppText variant="small" color="primaryText">
          {status}
        </AppText>
      </Column>
      {Object.entries(listControlGroups(runtime, simulators)).map(([title, group]) => (
        <Column key={title} gap="xs">
          <AppText variant="smallStrong" color="textMuted">
            {title}
          </AppText>
          <Row gap="xs" wrap>
            {Object.entries(group).map(([label, action]) => (
              <Touchable
                key={label}
                onPress={() => void runControl(`${title}: ${label}`, action)}
                style={styles.control}
              >
                <AppText variant="smallStrong">{label}</AppText>
              </Touchable>
            ))}
          </Row>
        </Column>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { borderRadius: RADIUS.cover, backgroundColor: colors.surface },
  content: { gap: SPACING.md, padding: SPACING.lg },
  control: { padding: 10, borderRadius: RADIUS.tile, backgroundColor: colors.border },
}));
