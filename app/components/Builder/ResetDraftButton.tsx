import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteBuilder } from '../../hooks/builder/useRouteBuilder';
import { ConfirmSheet, IconButton } from '../Common';

export function ResetDraftButton({ builder }: { builder: RouteBuilder }) {
  const { t } = useTranslation('builder');
  const [isConfirming, setIsConfirming] = useState(false);
  const { baseDraft } = builder.editor;
  return (
    <>
      {builder.draft !== baseDraft && (
        <IconButton
          icon="trash-outline"
          tone="surface"
          label={t('reset.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('reset.title')}
        message={t('reset.message')}
        confirmLabel={t('reset.action')}
        onConfirm={() => builder.editDraft(() => baseDraft)}
      />
    </>
  );
}
