import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { RouteSummary } from '@vieira/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useCustomRoutes } from '../../hooks/routes/useCustomRoutes';
import { useServices } from '../../hooks/useRuntime';
import { Column, SectionHeader, useScreenContentStyle } from '../Common';
import { RouteCard } from './RouteCard';

interface RouteListProps {
  onOpen: (routeId: string) => void;
  onUnlock: (routeId: string) => void;
}

export function RouteList({ onOpen, onUnlock }: RouteListProps) {
  const { t } = useTranslation('routes');
  const catalogRoutes = useServices().catalog.listRoutes();
  const customRoutes = useCustomRoutes();
  const contentStyle = useScreenContentStyle();
  const listRef = useRef<FlashListRef<RouteSummary>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={[...customRoutes, ...catalogRoutes]}
      keyExtractor={(route) => route.id}
      // A new custom route is inserted first and would otherwise be above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      renderItem={({ item: route }) => (
        <Column style={styles.item}>
          {route === customRoutes[0] && <SectionHeader icon="pencil" title={t('ownRoutes')} />}
          {route === catalogRoutes[0] && customRoutes.length > 0 && (
            <SectionHeader icon="trail-sign" title={t('catalogRoutes')} />
          )}
          <RouteCard route={route} onOpen={onOpen} onUnlock={onUnlock} />
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });
