import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { getLocalDate, listJournalRows, type WalkJournal } from '@vieira/core';
import { maxBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkVisibleMessagesRead } from '../../hooks/journal/useMarkVisibleMessagesRead';
import { useNow } from '../../hooks/useNow';
import { useIsRestoring, useRecord } from '../../hooks/useRecords';
import { Button, EmptyState, ScreenScroll, useScreenContentStyle } from '../Common';
import { EditOvernightStopSheet } from '../Walk/EditOvernightStopSheet';
import { JournalRowView } from './JournalRowView';
import { JournalTotals } from './JournalTotals';
import { RestoringJournal } from './RestoringJournal';

function EmptyDays({ walk }: Pick<WalkJournal, 'walk'>) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  return (
    <ScreenScroll>
      <EmptyState
        icon="create"
        accentIcons={['camera', 'ribbon']}
        title={t('days.emptyTitle')}
        message={t('days.emptyMessage')}
      >
        {walk.status !== 'finished' && (
          <Button
            variant="tonal"
            icon="walk"
            label={t('openWalk')}
            onPress={() => navigation.navigate('ActiveWalk', { walkId: walk.id }, { pop: true })}
          />
        )}
      </EmptyState>
    </ScreenScroll>
  );
}

export function DayList({ journal }: { journal: WalkJournal }) {
  const contentStyle = useScreenContentStyle();
  const today = getLocalDate(useNow());
  const rows = useMemo(() => listJournalRows(journal, today), [journal, today]);
  const latestStageLogId = maxBy(journal.stageLogs, ({ endedAt }) => endedAt)?.id;
  const viewabilityProps = useMarkVisibleMessagesRead();
  const isRestoring = useIsRestoring('stageLogs');
  const [stopSheet, setStopSheet] = useState({ isOpen: false, stageLogId: '' });
  const editedLog = useRecord('stageLogs', stopSheet.stageLogId);

  if (rows.length === 0)
    return isRestoring ? <RestoringJournal /> : <EmptyDays walk={journal.walk} />;
  return (
    <>
      <FlashList
        {...viewabilityProps}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={(row) => (row.type === 'dayItem' ? row.item.type : row.type)}
        renderItem={({ item }) => (
          <JournalRowView
            row={item}
            today={today}
            latestStageLogId={latestStageLogId}
            walk={journal.walk}
            onEditOvernightStop={(stageLogId) => setStopSheet({ isOpen: true, stageLogId })}
          />
        )}
        ListHeaderComponent={<JournalTotals journal={journal} />}
        // New rows are added at the top, where they should come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
      />
      {editedLog && (
        <EditOvernightStopSheet
          key={editedLog.id}
          stageLog={editedLog}
          isOpen={stopSheet.isOpen}
          onClose={() => setStopSheet({ ...stopSheet, isOpen: false })}
        />
      )}
    </>
  );
}
