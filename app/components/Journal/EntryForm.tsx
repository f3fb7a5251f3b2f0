import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { entryContentSchema, MAX_ENTRY_LENGTH, type Walk } from '@vieira/core';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EntryDraft } from '../../controllers/journal/entryDrafts';
import { runInBackground } from '../../controllers/runtime/toasts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import {
  Button,
  Card,
  ConfirmSheet,
  FormTextField,
  IconButton,
  Notice,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '../Common';
import { EntryDateField } from './EntryDateField';
import { EntryPhotosField } from './EntryPhotosField';

interface EntryFormProps {
  walk: Walk;
  draft: EntryDraft;
  isNew: boolean;
}

export function EntryForm({ walk, draft, isNew }: EntryFormProps) {
  const { t } = useTranslation('journal');
  const runtime = useRuntime();
  const navigation = useNavigation();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'delete' | 'discard' | null>(null);
  const { control, handleSubmit, setValue, subscribe, clearErrors } = useForm({
    resolver: zodResolver(entryContentSchema),
    defaultValues: draft.initialContent,
  });
  const [date, photoIds] = useWatch({ control, name: ['date', 'photoIds'] });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => runInBackground(runtime, draft.storeDraft(values)),
      }),
    [draft, runtime, subscribe],
  );

  const submission = useAsyncAction(
    handleSubmit(async (content) => {
      await draft.saveEntry(content);
      navigation.goBack();
      showToast(t('entry.saved'));
    }),
  );

  async function deleteEntry(): Promise<void> {
    await draft.deleteEntry();
    navigation.goBack();
    showToast(t('entry.deleted'));
  }

  async function discardDraft(): Promise<void> {
    await draft.discardDraft();
    navigation.goBack();
  }

  function changePhotos(ids: string[]): void {
    setValue('photoIds', ids);
    clearErrors('text');
  }

  return (
    <Screen
      header={
        <ScreenHeader
          dismissal="close"
          title={t(isNew ? 'entry.newTitle' : 'entry.editTitle')}
          subtitle={t('entry.privacy')}
          actions={
            !isNew && (
              <IconButton
                icon="trash"
                tone="danger"
                label={t('entry.delete')}
                onPress={() => setOpenSheet('delete')}
              />
            )
          }
        />
      }
      footer={
        <Button
          grow
          icon="checkmark"
          label={t('entry.save')}
          isBusy={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <ScreenScroll>
        {draft.isRestored && (
          <Notice
            icon="document-text"
            message={t('entry.draftRestored')}
            action={{ label: t('entry.discard'), onPress: () => setOpenSheet('discard') }}
          />
        )}
        <Card>
          <EntryDateField walk={walk} date={date} onChange={(value) => setValue('date', value)} />
          <FormTextField
            multiline
            isLabelHidden
            control={control}
            name="text"
            label={t('entry.text')}
            placeholder={t('entry.placeholder')}
            hint={t('entry.draftHint')}
            characterLimit={MAX_ENTRY_LENGTH}
            style={styles.text}
          />
        </Card>
        <EntryPhotosField
          walkId={walk.id}
          date={date}
          photoIds={photoIds}
          onChange={changePhotos}
        />
      </ScreenScroll>
      {(['delete', 'discard'] as const).map((action) => (
        <ConfirmSheet
          key={action}
          isDestructive
          isOpen={openSheet === action}
          onClose={() => setOpenSheet(null)}
          title={t(`entry.${action}Title`)}
          message={t(`entry.${action}Message`)}
          confirmLabel={t(`entry.${action}`)}
          confirmIcon="trash"
          onConfirm={action === 'delete' ? deleteEntry : discardDraft}
        />
      ))}
    </Screen>
  );
}

// Long text scrolls inside the field, which keeps the caret above the keyboard.
const styles = StyleSheet.create({ text: { height: 200, lineHeight: 23 } });
