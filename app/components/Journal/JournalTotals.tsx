import { useNavigation } from '@react-navigation/native';
import type { WalkJournal } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useWalkSummary } from '../../hooks/journal/useWalkSummary';
import { useFormatter } from '../../hooks/useFormatter';
import { Button, Card, StatRow } from '../Common';

export function JournalTotals({ journal: { walk, photos, stamps } }: { journal: WalkJournal }) {
  const { t } = useTranslation('journal');
  const { formatKm, formatMeters, formatNumber } = useFormatter();
  const navigation = useNavigation();
  const { km, ascentM } = useWalkSummary(walk);
  return (
    <Card>
      <StatRow
        stats={[
          { value: formatKm(km), label: t('totals.walked') },
          { value: formatMeters(ascentM), label: t('totals.climbed') },
          { value: formatNumber(photos.length), label: t('totals.photos') },
          { value: formatNumber(stamps.length), label: t('totals.stamps') },
        ]}
      />
      {walk.status === 'finished' && (
        <Button
          isCompact
          variant="tonal"
          icon="trophy"
          label={t('openRecap')}
          onPress={() => navigation.navigate('Recap', { walkId: walk.id }, { pop: true })}
        />
      )}
    </Card>
  );
}
