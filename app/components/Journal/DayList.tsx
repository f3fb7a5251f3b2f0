import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { findLatestStageLog, listJournalRows, type WalkJournal } from '@vieira/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkVisibleMessagesRead } from '../../hooks/journal/useMarkVisibleMessagesRead';
import { useToday } from '../../hooks/useNow';
import { useIsRestoring } from '../../hooks/useRecords';
import { useSheetItem } from '../../hooks/useSheetItem';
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
  const today = useToday();
  const rows = useMemo(() => listJournalRows(journal, today), [journal, today]);
  const latestStageLogId = findLatestStageLog(journal.stageLogs, journal.walk.id)?.id;
  const viewabilityProps = useMarkVisibleMessagesRead();
  const isRestoring = useIsRestoring('stageLogs');
  const stopSheet = useSheetItem<string>();
  const editedLog = journal.stageLogs.find(({ id }) => id === stopSheet.item);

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
            onEditOvernightStop={stopSheet.openSheet}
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
          {...stopSheet.sheetControl}
        />
      )}
    </>
  );
}
