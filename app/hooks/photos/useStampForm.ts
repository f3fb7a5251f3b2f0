import { zodResolver } from '@hookform/resolvers/zod';
import { stampDetailsSchema, type Stamp, type StampDetails, type Walk } from '@vieira/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { pickPhotos } from '../../controllers/photos/pickPhotos';
import { saveStamp, suggestStampDetails } from '../../controllers/photos/stamps';
import type { Session } from '../../controllers/session/Session';
import type { PhotoSource } from '../../services/photos/PhotoPicker';
import { useAsyncAction } from '../useAsyncAction';
import { useRecord } from '../useRecords';
import { useImportFailure } from './useImportFailure';

export interface StampFormTarget {
  session: Session;
  walk: Walk;
  /** Null for a new stamp. */
  stamp: Stamp | null;
}

export function useStampForm({ session, walk, stamp }: StampFormTarget, onSaved: () => void) {
  const ids = { walkId: walk.id, stampId: stamp?.id };
  const [photoUri, setPhotoUri] = useState<string>();
  const [initialDetails] = useState(() =>
    stamp ? stampDetailsSchema.parse(stamp) : suggestStampDetails(session, walk),
  );
  const { failure, setFailure, handleError } = useImportFailure();
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(stampDetailsSchema),
    defaultValues: initialDetails,
  });
  const { isDirty, isSubmitted } = formState;
  // Once another phone deletes the stamp, saving needs a new photograph.
  const liveStamp = useRecord('stamps', stamp?.id);
  const hasPhoto = liveStamp !== null || photoUri !== undefined;

  const photoPick = useAsyncAction(async (source: PhotoSource) => {
    setFailure(null);
    const details = stampDetailsSchema.safeParse(getValues()).data;
    const [photo] = await pickPhotos(session, { ...ids, collection: 'stamps', source, details });
    if (photo) setPhotoUri(photo.uri);
  }, handleError);

  async function submitDetails(details: StampDetails): Promise<void> {
    if (!hasPhoto) return;
    await saveStamp(session, { ...ids, details, photoUri });
    onSaved();
  }

  return {
    control,
    initialDetails,
    liveStamp,
    photoUri,
    failure,
    isPhotoMissing: isSubmitted && !hasPhoto,
    hasChanges: isDirty || photoUri !== undefined,
    pickPhoto: photoPick.run,
    submission: useAsyncAction(handleSubmit(submitDetails), handleError),
  };
}
