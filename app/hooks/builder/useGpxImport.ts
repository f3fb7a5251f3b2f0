import {
  getRefusalReason,
  GPX_REFUSAL_REASONS,
  MAX_CUSTOM_STAGE_COUNT,
  MAX_GPX_SIZE_MB,
  type GpxRefusalReason,
  type RouteDraft,
} from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { pickGpxDraft } from '../../controllers/customRoutes/pickGpxDraft';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useRuntime';

const LIMITS = { maxSizeMb: MAX_GPX_SIZE_MB, maxStageCount: MAX_CUSTOM_STAGE_COUNT };

type ImportStatus = 'idle' | 'reading' | 'unreadable' | GpxRefusalReason;

export function useGpxImport(onImported: (draft: RouteDraft) => void) {
  const { t } = useTranslation('builder');
  const services = useServices();
  const [status, setStatus] = useState<ImportStatus>('idle');
  const { run } = useAsyncAction(
    async () => {
      const draft = await pickGpxDraft(services, () => {
        setStatus('reading');
        AccessibilityInfo.announceForAccessibility(t('gpx.reading'));
      });
      setStatus('idle');
      if (draft) onImported(draft);
    },
    (error) => setStatus(getRefusalReason(error, GPX_REFUSAL_REASONS) ?? 'unreadable'),
  );

  const hasFailed = status !== 'idle' && status !== 'reading';
  return {
    startImport: run,
    isReading: status === 'reading',
    failureMessage: hasFailed ? t(`gpx.refusal.${status}`, LIMITS) : null,
    clearFailure: () => setStatus('idle'),
  };
}

export type GpxImport = ReturnType<typeof useGpxImport>;
