import {
  listPopularStarts,
  listWalkEndpoints,
  type Route,
  type WalkEndpoint,
  type WalkSection,
} from '@vieira/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Column, FilterChip, ListCard, ListRow, Row } from '../Common';
import { EndpointSheet } from './EndpointSheet';

interface EndpointFieldsProps {
  route: Route;
  section: WalkSection;
  onChange: (section: WalkSection) => void;
}

/** Chooses a start and a finish. Only choices that keep the start before the finish are offered. */
export function EndpointFields({ route, section: { start, end }, onChange }: EndpointFieldsProps) {
  const { t } = useTranslation('walk');
  const { formatKm, formatNumber } = useFormatter();
  const [openSheet, setOpenSheet] = useState<'start' | 'end' | null>(null);
  const endpoints = useMemo(() => listWalkEndpoints(route), [route]);
  const isBeforeEnd = ({ kmAlong }: WalkEndpoint) => kmAlong < end.kmAlong;
  const popularStarts = listPopularStarts(route).filter(isBeforeEnd);
  const isStageBoundary = ({ kmAlong }: WalkEndpoint) =>
    route.stages.some(({ startKm, endKm }) => kmAlong === startKm || kmAlong === endKm);
  const sharedSheetProps = { isSuggested: isStageBoundary, onClose: () => setOpenSheet(null) };

  return (
    <>
      <ListCard>
        <ListRow
          icon="walk"
          title={start.name}
          subtitle={t('start.from', { km: formatNumber(start.kmAlong) })}
          onPress={() => setOpenSheet('start')}
        />
        <ListRow
          icon="flag"
          tone="success"
          title={end.name}
          subtitle={t('start.to', { km: formatNumber(end.kmAlong) })}
          onPress={() => setOpenSheet('end')}
        />
      </ListCard>
      {popularStarts.length > 1 && (
        <Column gap="none">
          <AppText variant="label" color="textMuted">
            {t('start.popular')}
          </AppText>
          <Row wrap style={styles.chips}>
            {popularStarts.map((popularStart) => (
              <FilterChip
                key={popularStart.name}
                icon="location"
                label={popularStart.name}
                isSelected={popularStart.kmAlong === start.kmAlong}
                onPress={() => onChange({ start: popularStart, end })}
              />
            ))}
          </Row>
        </Column>
      )}
      <EndpointSheet
        {...sharedSheetProps}
        isOpen={openSheet === 'start'}
        title={t('start.chooseStart')}
        endpoints={endpoints.filter(isBeforeEnd)}
        describeEndpoint={({ kmAlong }) =>
          t('distanceTo', { distance: formatKm(end.kmAlong - kmAlong), place: end.name })
        }
        selected={start}
        onSelect={(endpoint) => onChange({ start: endpoint, end })}
      />
      <EndpointSheet
        {...sharedSheetProps}
        isOpen={openSheet === 'end'}
        title={t('start.chooseEnd')}
        endpoints={endpoints.filter(({ kmAlong }) => kmAlong > start.kmAlong)}
        describeEndpoint={({ kmAlong }) =>
          t('distanceFrom', { distance: formatKm(kmAlong - start.kmAlong), place: start.name })
        }
        selected={end}
        onSelect={(endpoint) => onChange({ start, end: endpoint })}
      />
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
