import { STAMPS_PER_PAGE, type Stamp } from '@vieira/core';
import { chunk, range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../Common';
import { PassportPaper } from './PassportPaper';
import { AddStampSlot, EmptySlot, FilledSlot } from './StampSlots';

const COLUMN_COUNT = 2;
const SLOT_ROWS = chunk(range(STAMPS_PER_PAGE), COLUMN_COUNT);
const ROTATIONS_DEGREES = [-2, 1.5, 1, -1.5];

interface PassportPageProps {
  stamps: readonly Stamp[];
  pageNumber: number;
  /** Called without an id for a new stamp. */
  onOpenStamp: (stampId?: string) => void;
}

export function PassportPage({ stamps, pageNumber, onOpenStamp }: PassportPageProps) {
  const { t } = useTranslation('stamps');

  function renderSlot(slotIndex: number) {
    const stamp = stamps[slotIndex];
    if (stamp) {
      return (
        <FilledSlot
          stamp={stamp}
          rotationDegrees={ROTATIONS_DEGREES[slotIndex] ?? 0}
          onPress={() => onOpenStamp(stamp.id)}
        />
      );
    }
    if (slotIndex > stamps.length) return <EmptySlot />;
    const label = t(pageNumber === 1 && slotIndex === 0 ? 'firstStamp' : 'nextStamp');
    return <AddStampSlot label={label} onPress={() => onOpenStamp()} />;
  }

  return (
    <PassportPaper title={t('page', { pageNumber })}>
      {SLOT_ROWS.map((slotIndexes, rowIndex) => (
        <Row key={rowIndex} gap="lg" align="flex-start">
          {slotIndexes.map((slotIndex) => (
            <Column key={slotIndex} fill>
              {renderSlot(slotIndex)}
            </Column>
          ))}
        </Row>
      ))}
    </PassportPaper>
  );
}
