import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText, Column, Row } from '../Common';
import { ScallopMark } from '../Covers/ScallopMark';

/** A ruled sheet of the pilgrim passport under a small title. */
export function PassportPaper({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.paper}>
      <Column style={styles.frame}>
        <Row>
          <View style={styles.rule} />
          <ScallopMark size={16} color={colors.paperInk} />
          <AppText role="heading" variant="smallStrong" color="paperInk" style={styles.title}>
            {title}
          </AppText>
          <View style={styles.rule} />
        </Row>
        {children}
      </Column>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  paper: {
    padding: 5,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.paperLine,
    backgroundColor: colors.paper,
    boxShadow: SHADOWS.card,
  },
  frame: {
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.paperLine,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.paperLine },
  title: { textTransform: 'uppercase', letterSpacing: 1.5 },
}));
