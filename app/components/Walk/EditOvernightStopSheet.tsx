import { listOvernightStops, selectEndName, type StageLog } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord, useRouteById } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import type { SheetControl } from '../Common';
import { OvernightStopSheet } from './OvernightStopSheet';

interface EditOvernightStopSheetProps extends SheetControl {
  stageLog: StageLog;
}

export function EditOvernightStopSheet({ stageLog, isOpen, onClose }: EditOvernightStopSheetProps) {
  const { t } = useTranslation(['walk', 'common']);
  const { formatDate } = useFormatter();
  const session = useSession();
  const route = useRouteById(useRecord('walks', stageLog.walkId)?.routeId);
  const stops = route ? listOvernightStops(route, stageLog.endKm, stageLog.date) : [];

  async function saveOvernightStop(overnightPlace: string): Promise<void> {
    const endName = selectEndName(stops, overnightPlace);
    await session?.records.stageLogs.updateRecord(stageLog.id, { overnightPlace, endName });
    onClose();
  }

  return (
    <OvernightStopSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('overnight.editTitle')}
      subtitle={formatDate(stageLog.date, 'long')}
      stops={stops}
      kmAlong={stageLog.endKm}
      initialPlace={stageLog.overnightPlace}
      submitLabel={t('common:save')}
      onSubmit={saveOvernightStop}
    />
  );
}
