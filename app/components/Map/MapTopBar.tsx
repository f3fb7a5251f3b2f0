import type { Route } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useIsOfflineMapMissing } from '../../hooks/offlineMaps/useDownloads';
import { useIsOnline } from '../../hooks/useRuntime';
import { FilterChip, Notice, type IconName } from '../Common';
import { DownloadMapsSheet } from '../OfflineMaps/DownloadMapsSheet';
import type { MapCategory } from './mapItems';
import { RoutePickerSheet } from './RoutePickerSheet';
import { RouteSwitcher } from './RouteSwitcher';

const FILTERS: readonly { category: MapCategory; icon: IconName }[] = [
  { category: 'hostels', icon: 'bed' },
  { category: 'water', icon: 'water' },
  { category: 'food', icon: 'restaurant' },
  { category: 'places', icon: 'location' },
  { category: 'photos', icon: 'camera' },
  { category: 'posts', icon: 'chatbubble' },
];

interface MapTopBarProps {
  route: Route;
  hiddenCategories: readonly MapCategory[];
  onToggleCategory: (category: MapCategory) => void;
  onSelectRoute: (routeId: string) => void;
  onLayout: ViewProps['onLayout'];
}

export function MapTopBar({
  route,
  hiddenCategories,
  onToggleCategory,
  onSelectRoute,
  onLayout,
}: MapTopBarProps) {
  const { t } = useTranslation('map');
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const isOnline = useIsOnline();
  const isOfflineMapMissing = useIsOfflineMapMissing(route);
  const [openSheet, setOpenSheet] = useState<'routes' | 'download' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingTop }]}>
      <RouteSwitcher
        route={route}
        onPress={() => setOpenSheet('routes')}
        onDownloadPress={() => setOpenSheet('download')}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filters}
      >
        {FILTERS.map(({ category, icon }) => (
          <FilterChip
            key={category}
            icon={icon}
            label={t(`filter.${category}`)}
            isSelected={!hiddenCategories.includes(category)}
            onPress={() => onToggleCategory(category)}
          />
        ))}
      </ScrollView>
      {!isOnline && isOfflineMapMissing && (
        <View style={styles.notice}>
          <Notice tone="warning" icon="cloud-offline" message={t('offlineHint')} />
        </View>
      )}
      <RoutePickerSheet
        isOpen={openSheet === 'routes'}
        onClose={closeSheet}
        selectedRouteId={route.id}
        onSelect={onSelectRoute}
      />
      <DownloadMapsSheet isOpen={openSheet === 'download'} onClose={closeSheet} route={route} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  filters: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  notice: { paddingHorizontal: SPACING.lg, pointerEvents: 'none' },
});
