import {
  countHiddenUndatedHostels,
  filterHostels,
  type HostelFilter,
  type Route,
} from '@vieira/core';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { AppText, Column, EmptyState, Notice } from '../Common';
import { HostelFilterBar } from './HostelFilterBar';
import { VillageHostelList } from './VillageHostelList';

const EMPTY_FILTER: HostelFilter = { query: '', isOpenOnly: false, isPublicOnly: false };

interface HostelResultsProps {
  route: Route;
  filter: HostelFilter;
  onFilterChange: (filter: HostelFilter) => void;
}

const HostelResults = memo(function HostelResults({
  route,
  filter,
  onFilterChange,
}: HostelResultsProps) {
  const { t } = useTranslation('routes');
  const today = useToday();
  const hostels = filterHostels(route.hostels, filter, today);
  const undatedCount = countHiddenUndatedHostels(route.hostels, filter, today);
  return (
    <Column>
      <Column aria-live="polite">
        <AppText variant="caption" color="textMuted">
          {t('hostels.count', { count: hostels.length })}
        </AppText>
      </Column>
      {undatedCount > 0 && <Notice message={t('hostels.undatedCount', { count: undatedCount })} />}
      {hostels.length === 0 ? (
        <EmptyState
          icon="bed"
          accentIcons={['search', 'location']}
          title={t('hostels.noMatch.title')}
          message={t('hostels.noMatch.message')}
          action={{
            variant: 'tonal',
            label: t('hostels.noMatch.action'),
            onPress: () => onFilterChange(EMPTY_FILTER),
          }}
        />
      ) : (
        // The key returns the list to its first page when the filter changes.
        <VillageHostelList key={JSON.stringify(filter)} routeId={route.id} hostels={hostels} />
      )}
    </Column>
  );
});

/** Every hostel of a route, with search and filters. */
export function HostelDirectory({ route }: { route: Route }) {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const deferredFilter = useDeferredValue(filter);
  return (
    <Column gap="sm" style={styles.directory}>
      <HostelFilterBar filter={filter} onChange={setFilter} />
      <HostelResults route={route} filter={deferredFilter} onFilterChange={setFilter} />
    </Column>
  );
}

// The minimum height keeps the scroll offset, and so the search field, fixed as results shrink.
const styles = StyleSheet.create({ directory: { minHeight: 640 } });
