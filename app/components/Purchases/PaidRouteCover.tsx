import type { RouteSummary } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Column, Pill, Row } from '../Common';
import { RouteCover } from '../Covers/RouteCover';

export function PaidRouteCover({ route }: { route: RouteSummary }) {
  const { t } = useTranslation(['purchases', 'common']);
  const { language, formatKm } = useFormatter();
  return (
    <Column gap="xs" justify="flex-end" style={styles.cover}>
      <RouteCover routeId={route.id} />
      <AppText variant="section" color="onPrimary">
        {route.name[language]}
      </AppText>
      <Row gap="xs" wrap>
        <Pill tone="overlay" icon="walk" label={formatKm(route.totalKm, 0)} />
        <Pill
          tone="overlay"
          icon="flag"
          label={t('common:stageCount', { count: route.stageCount })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 156, padding: SPACING.md, borderRadius: RADIUS.card, overflow: 'hidden' },
});
