import { zodResolver } from '@hookform/resolvers/zod';
import {
  stageEndingSchema,
  suggestOvernightStops,
  type DayPosition,
  type OvernightStop,
} from '@vieira/core';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOffsetFormatter } from '../../hooks/useOffsetFormatter';
import { Button, Column, FormTextField, ListRow, Sheet, type SheetControl } from '../Common';

const COLLAPSED_STOP_COUNT = 4;
const formSchema = stageEndingSchema.pick({ overnightPlace: true });

export interface OvernightStopForm {
  overnightPlace: string;
  isSubmitting: boolean;
  /** Calls `saveStop` if the field is valid. */
  submitForm: (saveStop: SaveStop) => void;
}

type SaveStop = (overnightPlace: string) => Promise<void>;

interface OvernightStopSheetProps extends SheetControl {
  title: string;
  subtitle: string;
  /** Where stops are searched and their distances are measured from. Null without a route. */
  position: DayPosition | null;
  initialPlace: string;
  renderActions: (form: OvernightStopForm) => ReactNode;
}

/** Asks for a village or hostel, or free text. Typing searches beyond the nearby stops. */
export function OvernightStopSheet(props: OvernightStopSheetProps) {
  const { position, initialPlace, renderActions, ...sheetProps } = props;
  const { t } = useTranslation('walk');
  const { describeOffset } = useOffsetFormatter(t('hostels.here'));
  const [isExpanded, setIsExpanded] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { overnightPlace: initialPlace },
  });
  const overnightPlace = useWatch({ control, name: 'overnightPlace' });
  const submission = useAsyncAction((saveStop: SaveStop) =>
    handleSubmit((values) => saveStop(values.overnightPlace))(),
  );
  const stops = position ? suggestOvernightStops(position, overnightPlace) : [];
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
      {position && stops.length > 0 && (
        <Column gap="none" role="radiogroup">
          {visibleStops.map((stop) => (
            <ListRow
              key={stop.name}
              icon={stop.kind === 'hostel' ? 'bed' : 'home'}
              tone={stop.kind === 'hostel' ? 'primary' : 'info'}
              title={stop.name}
              subtitle={describeOffset(stop.kmAlong - position.kmAlong)}
              isSelected={stop.name === overnightPlace}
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
      {renderActions({
        overnightPlace,
        isSubmitting: submission.isRunning,
        submitForm: submission.run,
      })}
    </Sheet>
  );
}
