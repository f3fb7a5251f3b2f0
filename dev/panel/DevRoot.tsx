import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { App } from '../../app/App';
import { Icon, Touchable } from '../../app/components/Common';
import { RADIUS, SHADOWS, SPACING } from '../../app/constants/theme';
import { createStylesHook } from '../../app/hooks/useTheme';
import { ControlPanel, type ControlPanelProps } from './ControlPanel';

const SIDE_BY_SIDE_MIN_WIDTH = 800;

/** The app with the control panel beside it, or behind a tab at the edge of a narrow window. */
export function DevRoot(props: ControlPanelProps) {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <View style={[styles.fill, isWide && styles.wideRoot]}>
      <View style={[styles.fill, isWide && styles.phoneFrame]}>
        <App runtime={props.runtime} />
      </View>
      {(isWide || isPanelOpen) && (
        <View style={isWide ? styles.sidePanel : styles.floatingPanel}>
          <ControlPanel {...props} />
        </View>
      )}
      {!isWide && (
        <Touchable
          aria-label="Development controls"
          hitSlop={SPACING.md}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.panelTab}
        >
          <Icon name="construct" size={12} color="onPrimary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  wideRoot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.lg,
    backgroundColor: colors.border,
  },
  phoneFrame: {
    maxWidth: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: RADIUS.cover,
    overflow: 'hidden',
    boxShadow: SHADOWS.floating,
  },
  sidePanel: { width: 330, height: '100%', maxHeight: 844 },
  floatingPanel: {
    position: 'absolute',
    top: '15%',
    bottom: '25%',
    left: SPACING.xl,
    right: SPACING.xl,
    borderRadius: RADIUS.cover,
    boxShadow: SHADOWS.floating,
  },
  panelTab: {
    position: 'absolute',
    top: '40%',
    right: 0,
    paddingHorizontal: 2,
    paddingVertical: SPACING.lg,
    borderTopLeftRadius: RADIUS.tile,
    borderBottomLeftRadius: RADIUS.tile,
    backgroundColor: colors.scrim,
  },
}));
