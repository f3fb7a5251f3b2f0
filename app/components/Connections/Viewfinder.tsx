import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import type { ScannerViewProps } from '../../services/qr/QrScanner';
import { AppText, Column } from '../Common';

const CORNERS_PATH =
  'M18 32v-8a6 6 0 0 1 6-6h8M68 18h8a6 6 0 0 1 6 6v8M82 68v8a6 6 0 0 1-6 6h-8M32 82h-8a6 6 0 0 1-6-6v-8';

export function Viewfinder({
  isConnecting,
  ...scannerProps
}: ScannerViewProps & { isConnecting: boolean }) {
  const { t } = useTranslation('connections');
  const { colors } = useTheme();
  const { qrScanner } = useServices();

  return (
    <View style={[styles.frame, { backgroundColor: colors.inverseSurface }]}>
      <qrScanner.ScannerView {...scannerProps} />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {isConnecting && (
        <Column
          align="center"
          justify="center"
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        >
          <ActivityIndicator aria-hidden size="large" color={colors.onPrimary} />
          <AppText role="alert" variant="bodyStrong" color="onPrimary">
            {t('scan.connecting')}
          </AppText>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.cover, overflow: 'hidden' },
});
