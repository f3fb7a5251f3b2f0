import { zodResolver } from '@hookform/resolvers/zod';
import { stageEndingSchema, type OvernightStop } from '@vieira/core';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOffsetLabel } from '../../hooks/walk/useOffsetLabel';
import { Button, Column, FormTextField, ListRow, Sheet, type SheetControl } from '../Common';

const COLLAPSED_STOP_COUNT = 4;
const formSchema = stageEndingSchema.pick({ overnightPlace: true });

interface OvernightStopSheetProps extends SheetControl {
  title: string;
  subtitle: string;
  stops: readonly OvernightStop[];
  /** The position from which the distances to `stops` are measured. */
  kmAlong: number;
  initialPlace: string;
  submitLabel: string;
  onSubmit: (overnightPlace: string) => Promise<void>;
  /** Shown above the submit button. */
  children?: ReactNode;
}

/** Asks for a nearby village or hostel, or free text. */
export function OvernightStopSheet(props: OvernightStopSheetProps) {
  const { stops, kmAlong, initialPlace, submitLabel, onSubmit, children, ...sheetProps } = props;
  const { t } = useTranslation('walk');
  const formatOffset = useOffsetLabel();
  const [isExpanded, setIsExpanded] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { overnightPlace: initialPlace },
  });
  const selectedPlace = useWatch({ control, name: 'overnightPlace' });
  const submission = useAsyncAction(handleSubmit(({ overnightPlace }) => onSubmit(overnightPlace)));
  const visibleStops = isExpanded ? stops : stops.slice(0, COLLAPSED_STOP_COUNT);

  const resetForm = useEffectEvent(() => reset({ overnightPlace: initialPlace }));
  useEffect(() => {
    if (sheetProps.isOpen) resetForm();
  }, [sheetProps.isOpen]);

  function selectStop({ name }: OvernightStop): void {
    reset({ overnightPlace: name });
    setIsExpanded(false);
  }

  return (
    <Sheet {...sheetProps} hasUnsavedInput={formState.isDirty}>
      {stops.length > 0 && (
        <Column gap="none" role="radiogroup">
          {visibleStops.map((stop) => (
            <ListRow
              key={stop.name}
              icon={stop.kind === 'hostel' ? 'bed' : 'home'}
              tone={stop.kind === 'hostel' ? 'primary' : 'info'}
              title={stop.name}
              subtitle={formatOffset(stop.kmAlong - kmAlong)}
              isSelected={stop.name === selectedPlace}
              onPress={() => selectStop(stop)}
            />
          ))}
        </Column>
      )}
      {visibleStops.length < stops.length && (
        <Button
          isCompact
          variant="tonal"
          label={t('overnight.showAll', { count: stops.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <FormTextField
        control={control}
        name="overnightPlace"
        icon="moon"
        label={t('overnight.label')}
        placeholder={t('overnight.placeholder')}
        autoCapitalize="words"
        returnKeyType="done"
        selectTextOnFocus
      />
      {children}
      <Button
        icon="checkmark"
        label={submitLabel}
        isBusy={submission.isRunning}
        onPress={submission.run}
      />
    </Sheet>
  );
}
