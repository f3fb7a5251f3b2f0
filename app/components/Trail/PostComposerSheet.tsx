import { zodResolver } from '@hookform/resolvers/zod';
import {
  containsAbusiveWord,
  findVillageName,
  MAX_POST_LENGTH,
  postTextSchema,
  TRAIL_RANGE_KM,
} from '@vieira/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { acceptCommunityRules, createPost } from '../../controllers/trail/posts';
import { trailFlags } from '../../controllers/trail/trailStores';
import { useTrailLocation } from '../../hooks/trail/useTrailLocation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useRuntime';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { AudienceNote, Button, FormTextField, Sheet, type SheetControl } from '../Common';
import { CommunityRules } from './CommunityRules';
import { LocationEmptyState } from './LocationEmptyState';

const formSchema = z.object({ text: postTextSchema });

/** Shows the post form, preceded once by the community rules, or why posting is not possible. */
export function PostComposerSheet({ isOpen, onClose }: SheetControl) {
  const { t } = useTranslation(['trail', 'common']);
  const { formatKm } = useFormatter();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const session = useSession();
  const location = useTrailLocation();
  const hasAcceptedRules = useSessionStore(trailFlags.getStore, (flags) => flags.hasAcceptedRules);
  const [abusiveText, setAbusiveText] = useState<string | null>(null);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: '' },
  });
  const typedText = useWatch({ control, name: 'text' });

  function closeSheet(): void {
    reset();
    onClose();
  }

  const submission = useAsyncAction(
    handleSubmit(async ({ text }) => {
      if (!session || location.status !== 'onRoute') return;
      if (containsAbusiveWord(text)) {
        setAbusiveText(typedText);
        return;
      }
      await createPost(session, location, text);
      showToast(t(isOnline ? 'composer.sending' : 'composer.queued'));
      closeSheet();
    }),
  );

  if (!session) return null;
  const sheetProps = { isOpen, onClose: closeSheet, hasUnsavedInput: typedText.trim() !== '' };

  if (location.status !== 'onRoute') {
    return (
      <Sheet {...sheetProps} title={t('composer.title')}>
        <LocationEmptyState
          status={location.status}
          action={{ label: t('common:done'), variant: 'tonal', onPress: onClose }}
        />
      </Sheet>
    );
  }
  if (!hasAcceptedRules) {
    return (
      <Sheet {...sheetProps} title={t('rules.title')} subtitle={t('rules.subtitle')}>
        <CommunityRules onAccept={() => acceptCommunityRules(session)} />
      </Sheet>
    );
  }

  const village = findVillageName(location.route, location.kmAlong);
  return (
    <Sheet
      {...sheetProps}
      title={t('composer.title')}
      subtitle={t('common:nearVillage', { village })}
    >
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('post.own')}
        placeholder={t('composer.placeholder')}
        characterLimit={MAX_POST_LENGTH}
        error={typedText === abusiveText ? t('refusal.abusiveText') : undefined}
      />
      <AudienceNote text={t('composer.privacy', { distance: formatKm(TRAIL_RANGE_KM, 0) })} />
      <Button
        icon="send"
        label={t('composer.submit')}
        isBusy={submission.isRunning}
        onPress={submission.run}
      />
    </Sheet>
  );
}
