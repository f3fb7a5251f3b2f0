import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ConfirmSheet } from '../Common';

interface ExistingWalkActionsProps {
  onContinue: () => void;
  onConfirmNewWalk: () => void;
}

/** The buttons of Start walk for a route that already has an unfinished walk. */
export function ExistingWalkActions({ onContinue, onConfirmNewWalk }: ExistingWalkActionsProps) {
  const { t } = useTranslation('walk');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Column fill gap="xs">
      <Button icon="walk" label={t('existing.continue')} onPress={onContinue} />
      <Button
        isCompact
        variant="text"
        label={t('existing.startNew')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('existing.confirmTitle')}
        message={t('existing.confirmMessage')}
        confirmLabel={t('existing.confirm')}
        onConfirm={onConfirmNewWalk}
      />
    </Column>
  );
}
