import { FlashList } from '@shopify/flash-list';
import type { Place } from '@vieira/core';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { Column, ListCardItem, SectionHeader, useScreenContentStyle } from '../Common';
import { PlaceRow } from './PlaceRow';

interface PlaceListItem {
  place: Place;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

function listItemsNewestFirst(places: readonly Place[]): PlaceListItem[] {
  const sortedPlaces = orderBy(places, ['date', 'createdAt'], ['desc', 'desc']);
  return sortedPlaces.map((place, index) => ({
    place,
    isFirstOfDay: place.date !== sortedPlaces[index - 1]?.date,
    isLastOfDay: place.date !== sortedPlaces[index + 1]?.date,
  }));
}

/** One card of places for each day. */
export function PlaceList({ places }: { places: readonly Place[] }) {
  const { formatDate } = useFormatter();
  const items = useMemo(() => listItemsNewestFirst(places), [places]);
  return (
    <FlashList
      data={items}
      keyExtractor={({ place }) => place.id}
      contentContainerStyle={useScreenContentStyle()}
      renderItem={({ item: { place, isFirstOfDay, isLastOfDay } }) => (
        <Column gap="sm" style={isLastOfDay && styles.dayEnd}>
          {isFirstOfDay && <SectionHeader icon="calendar" title={formatDate(place.date)} />}
          <ListCardItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
            <PlaceRow key={place.id} place={place} />
          </ListCardItem>
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({ dayEnd: { paddingBottom: SPACING.lg } });
