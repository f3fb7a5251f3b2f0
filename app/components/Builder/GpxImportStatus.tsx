import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { GpxImport } from '../../hooks/builder/useGpxImport';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText, Card, Notice } from '../Common';

/** Covers the map while a file is read, and shows why one was refused. */
export function GpxImportStatus({ gpxImport }: { gpxImport: GpxImport }) {
  const { t } = useTranslation(['builder', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();

  if (gpxImport.isReading) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Card>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <AppText variant="label">{t('gpx.reading')}</AppText>
        </Card>
      </View>
    );
  }
  if (gpxImport.failureMessage === null) return null;
  return (
    <View style={styles.failure}>
      <Notice
        tone="danger"
        title={t('gpx.failed')}
        message={gpxImport.failureMessage}
        action={{ label: t('common:close'), onPress: gpxImport.clearFailure }}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  failure: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, right: SPACING.sm },
}));
