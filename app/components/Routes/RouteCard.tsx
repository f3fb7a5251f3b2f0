import type { RouteSummary } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useIsRouteLocked } from '../../hooks/routes/useIsRouteLocked';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Pill, Row, Touchable } from '../Common';
import { CoverCaption } from '../Covers/CoverCaption';
import { RouteCover } from '../Covers/RouteCover';

interface RouteCardProps {
  route: RouteSummary;
  onOpen: (routeId: string) => void;
  /** Called instead of `onOpen` while the route is locked. */
  onUnlock: (routeId: string) => void;
}

export function RouteCard({ route, onOpen, onUnlock }: RouteCardProps) {
  const { t } = useTranslation(['routes', 'common']);
  const { language, formatKm } = useFormatter();
  const isLocked = useIsRouteLocked(route);
  return (
    <Touchable
      onPress={() => (isLocked ? onUnlock(route.id) : onOpen(route.id))}
      style={styles.card}
    >
      <RouteCover routeId={route.id} />
      <CoverCaption>
        <AppText variant="heading" color="onPrimary" numberOfLines={2}>
          {route.name[language]}
        </AppText>
        <AppText variant="caption" color="onPrimary" numberOfLines={2}>
          {t('common:fromTo', { from: route.startName, to: route.endName })}
        </AppText>
        <Row wrap style={styles.pills}>
          <Pill
            tone="overlay"
            icon="walk"
            label={formatKm(route.totalKm, route.isCustom ? 1 : 0)}
          />
          <Pill
            tone="overlay"
            icon="flag"
            label={t('common:stageCount', { count: route.stageCount })}
          />
        </Row>
      </CoverCaption>
      {isLocked && (
        <View style={styles.lock}>
          <Pill tone="surface" icon="lock-closed" label={t('locked.label')} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 196,
    overflow: 'hidden',
    borderRadius: RADIUS.cover,
  },
  pills: { marginTop: SPACING.sm },
  lock: { position: 'absolute', top: SPACING.lg, left: SPACING.lg },
});
