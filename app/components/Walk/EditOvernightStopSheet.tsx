import type { StageLog } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { editOvernightStop } from '../../controllers/walk/editOvernightStop';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord, useRouteById } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { Button, type SheetControl } from '../Common';
import { OvernightStopSheet } from './OvernightStopSheet';

interface EditOvernightStopSheetProps extends SheetControl {
  stageLog: StageLog;
}

export function EditOvernightStopSheet({ stageLog, isOpen, onClose }: EditOvernightStopSheetProps) {
  const { t } = useTranslation(['walk', 'common']);
  const { formatDate } = useFormatter();
  const session = useSession();
  const route = useRouteById(useRecord('walks', stageLog.walkId)?.routeId);

  async function saveOvernightStop(overnightPlace: string): Promise<void> {
    if (session) await editOvernightStop(session, stageLog, overnightPlace);
    onClose();
  }

  return (
    <OvernightStopSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('overnight.editTitle')}
      subtitle={formatDate(stageLog.date, 'long')}
      position={route && { route, kmAlong: stageLog.endKm, date: stageLog.date }}
      initialPlace={stageLog.overnightPlace}
      renderActions={({ isSubmitting, submitForm }) => (
        <Button
          icon="checkmark"
          label={t('common:save')}
          isBusy={isSubmitting}
          onPress={() => submitForm(saveOvernightStop)}
        />
      )}
    />
  );
}
