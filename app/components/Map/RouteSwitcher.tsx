import { isLineIllustrative, type Route } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Column, Icon, IconButton, Row, Touchable } from '../Common';
import { RouteThumbnail } from '../Covers/RouteThumbnail';

interface RouteSwitcherProps {
  route: Route;
  onPress: () => void;
  onDownloadPress: () => void;
}

/** The card that names the route on the map, and says when its line is not for navigation. */
export function RouteSwitcher({ route, onPress, onDownloadPress }: RouteSwitcherProps) {
  const { t } = useTranslation(['map', 'common', 'offlineMaps', 'routes']);
  const styles = useStyles();
  const name = route.name[useFormatter().language];
  const isApproximate = isLineIllustrative(route);
  const subtitle = isApproximate
    ? t('routes:stage.notForNavigation')
    : t('common:fromTo', { from: route.startName, to: route.endName });
  return (
    <Row style={styles.card}>
      <Touchable
        aria-label={`${t('changeRoute', { name })}. ${subtitle}`}
        onPress={onPress}
        style={styles.target}
      >
        <RouteThumbnail routeId={route.id} />
        <Column gap="none" fill>
          <Row gap="xs">
            <AppText variant="bodyStrong" numberOfLines={1}>
              {name}
            </AppText>
            <Icon name="chevron-down" size={16} color="primaryText" />
          </Row>
          <AppText variant="small" color="textMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
        </Column>
      </Touchable>
      <IconButton
        icon="download-outline"
        label={t('offlineMaps:downloadMaps')}
        onPress={onDownloadPress}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    marginHorizontal: SPACING.lg,
    padding: SPACING.sm,
    borderRadius: RADIUS.tile + SPACING.sm,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
}));
