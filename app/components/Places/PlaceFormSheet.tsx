import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_PLACE_NAME_LENGTH,
  MAX_PLACE_NOTE_LENGTH,
  placeDetailsSchema,
  type Place,
  type PlaceDetails,
} from '@vieira/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Session } from '../../controllers/session/Session';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRequireSession, useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { Button, FormTextField, Sheet } from '../Common';
import type { MapSheetControl } from '../Map/MapSheetControl';
import { PlaceTypePicker } from './PlaceTypePicker';
import { PlaceVisibility } from './PlaceVisibility';

interface PlaceFormSheetProps extends MapSheetControl {
  title: string;
  subtitle: string;
  /** Read once. Change the `key` to start another form. */
  defaultValues: PlaceDetails;
  isShared: boolean;
  onTypeChange?: (type: Place['type']) => void;
  onSave: (session: Session, details: PlaceDetails) => Promise<void>;
}

export function PlaceFormSheet({
  defaultValues,
  isShared,
  onTypeChange,
  onSave,
  ...sheetProps
}: PlaceFormSheetProps) {
  const { t } = useTranslation('map');
  const session = useSession();
  const requireSession = useRequireSession();
  const showToast = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(placeDetailsSchema),
    defaultValues,
  });
  const { field: typeField } = useController({ control, name: 'type' });
  const { name: isNameDirty = false, note: isNoteDirty = false } = formState.dirtyFields;

  const saving = useAsyncAction((activeSession: Session) =>
    handleSubmit(async (details) => {
      await onSave(activeSession, details);
      sheetProps.onClose();
      showToast(t('place.saved'));
    })(),
  );

  function selectType(type: Place['type']): void {
    typeField.onChange(type);
    onTypeChange?.(type);
  }

  return (
    <Sheet {...sheetProps} hasUnsavedInput={isNameDirty || isNoteDirty}>
      <PlaceTypePicker selectedType={typeField.value} onChange={selectType} />
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t(`form.namePlaceholder.${typeField.value}`)}
        characterLimit={MAX_PLACE_NAME_LENGTH}
        returnKeyType="done"
      />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        characterLimit={MAX_PLACE_NOTE_LENGTH}
        style={styles.note}
      />
      <PlaceVisibility isShared={isShared} />
      {session ? (
        <Button
          label={t('form.save')}
          isBusy={saving.isRunning}
          onPress={() => saving.run(session)}
        />
      ) : (
        // Signing in does not save: it can restore a walk, which changes who sees the place.
        <Button icon="log-in-outline" label={t('form.signIn')} onPress={requireSession} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 48, maxHeight: 120 } });
