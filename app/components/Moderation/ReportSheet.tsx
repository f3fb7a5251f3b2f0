import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_REPORT_DETAILS_LENGTH, REPORT_REASONS, reportFormSchema } from '@vieira/core';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reportAbuse, setUserBlocked } from '../../controllers/connections/moderation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import { Button, Column, FormTextField, ListRow, Notice, Sheet, SwitchRow } from '../Common';
import type { BlockSheetProps } from './BlockSheet';

export function ReportSheet(props: BlockSheetProps & { postId: string | null }) {
  const { session, person, postId, isOpen, onClose, onBlocked } = props;
  const { t } = useTranslation('connections');
  const showToast = useToast();
  const [shouldBlock, setShouldBlock] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { reason: REPORT_REASONS[0], details: '' },
  });
  const { field: reasonField } = useController({ control, name: 'reason' });
  const name = person.displayName;

  function closeSheet(): void {
    reset();
    setShouldBlock(false);
    onClose();
  }

  const submission = useAsyncAction(
    handleSubmit(async (values) => {
      await reportAbuse(session, { ...values, reportedUserId: person.userId, postId });
      if (shouldBlock) {
        await setUserBlocked(session, person, true);
        onBlocked?.();
      }
      showToast(t('report.done'));
      closeSheet();
    }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('report.title', { name })}
      subtitle={t(postId === null ? 'report.personEvidence' : 'report.postEvidence')}
      hasUnsavedInput={formState.dirtyFields.details}
    >
      <Column gap="none" role="radiogroup" aria-label={t('report.reasonLabel')}>
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={t(`report.reasons.${reason}`)}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </Column>
      {reasonField.value === 'safety' && (
        <Notice tone="danger" icon="call" message={t('report.emergency')} />
      )}
      <FormTextField
        multiline
        control={control}
        name="details"
        label={t('report.details')}
        characterLimit={MAX_REPORT_DETAILS_LENGTH}
      />
      <SwitchRow
        title={t('report.alsoBlock', { name })}
        value={shouldBlock}
        onValueChange={setShouldBlock}
      />
      {shouldBlock && <Notice tone="warning" message={t('block.message')} />}
      <Button
        icon="flag"
        label={t('report.submit')}
        isBusy={submission.isRunning}
        onPress={submission.run}
      />
    </Sheet>
  );
}
