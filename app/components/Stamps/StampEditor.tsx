import { listStampDates, MAX_LOCATION_NAME_LENGTH } from '@vieira/core';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStampForm, type StampFormTarget } from '../../hooks/photos/useStampForm';
import { useCloseGuard } from '../../hooks/useCloseGuard';
import { useToday } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import {
  Button,
  Card,
  ConfirmSheet,
  FormTextField,
  IconButton,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '../Common';
import { ImportFailureNotice } from '../Photos/ImportFailureNotice';
import { CompostelaCard } from './CompostelaCard';
import { StampDateField } from './StampDateField';
import { StampPhotoField } from './StampPhotoField';

export function StampEditor(target: StampFormTarget) {
  const { session, walk, stamp } = target;
  const { t } = useTranslation(['stamps', 'common']);
  const showToast = useToast();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'delete' | 'discard' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const form = useStampForm(target, handleSaved);
  const closeScreen = useCloseGuard(form.hasChanges, () => setOpenSheet('discard'));

  function handleSaved(): void {
    session.services.device.playHaptic('success');
    showToast(t('saved'));
    closeScreen();
  }

  async function deleteStamp(stampId: string): Promise<void> {
    await session.records.stamps.deleteRecords([stampId]);
    showToast(t('deletion.done'));
    closeScreen();
  }

  const deleteButton = stamp && (
    <IconButton
      icon="trash-outline"
      tone="danger"
      label={t('common:delete')}
      onPress={() => setOpenSheet('delete')}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          dismissal="close"
          icon="ribbon"
          title={t(stamp ? 'editor.editTitle' : 'editor.newTitle')}
          actions={deleteButton}
        />
      }
      footer={
        <Button
          grow
          label={t('editor.save')}
          isBusy={form.submission.isRunning}
          onPress={form.submission.run}
        />
      }
    >
      <ScreenScroll>
        {form.failure && <ImportFailureNotice failure={form.failure} />}
        <StampPhotoField
          stamp={form.liveStamp}
          photoUri={form.photoUri}
          isMissing={form.isPhotoMissing}
          onPick={form.pickPhoto}
        />
        <Card>
          <FormTextField
            control={form.control}
            name="place"
            label={t('editor.place')}
            hint={t('editor.placeHint')}
            icon="location-outline"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            characterLimit={MAX_LOCATION_NAME_LENGTH}
          />
          <Controller
            control={form.control}
            name="date"
            render={({ field }) => (
              <StampDateField
                dates={listStampDates(walk, today, form.initialDetails.date)}
                today={today}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
        {!stamp && <CompostelaCard walk={walk} />}
      </ScreenScroll>
      <ConfirmSheet
        isDestructive
        isOpen={openSheet === 'discard'}
        onClose={closeSheet}
        title={t('editor.discardTitle')}
        message={t('editor.discardMessage')}
        confirmLabel={t('common:discard')}
        onConfirm={closeScreen}
      />
      {stamp && (
        <ConfirmSheet
          isDestructive
          isOpen={openSheet === 'delete'}
          onClose={closeSheet}
          title={t('deletion.title')}
          message={t('deletion.message', { place: stamp.place })}
          confirmLabel={t('deletion.confirm')}
          confirmIcon="trash"
          onConfirm={() => deleteStamp(stamp.id)}
        />
      )}
    </Screen>
  );
}
