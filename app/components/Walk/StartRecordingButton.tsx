import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentWalk } from '../../hooks/useRecords';
import { useLocationGate } from '../../hooks/walk/useLocationGate';
import { Button, ConfirmSheet, type ButtonProps } from '../Common';
import { LocationAccessSheet } from './LocationAccessSheet';

interface StartRecordingButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  /** Null for a walk that `onStart` creates. */
  walkId: string | null;
  onStart: () => Promise<void>;
}

/** Calls `onStart` once the user has agreed to pause any other walk and has allowed location. */
export function StartRecordingButton({
  walkId,
  onStart,
  ...buttonProps
}: StartRecordingButtonProps) {
  const { t } = useTranslation('walk');
  const currentWalk = useCurrentWalk();
  const otherWalk =
    currentWalk?.status === 'active' && currentWalk.id !== walkId ? currentWalk : null;
  const [isConfirming, setIsConfirming] = useState(false);
  const { ensureAccess, accessSheet } = useLocationGate('tracking');
  const start = useAsyncAction(async () => {
    if (await ensureAccess()) await onStart();
  });

  return (
    <>
      <Button
        {...buttonProps}
        grow
        isBusy={start.isRunning}
        onPress={otherWalk ? () => setIsConfirming(true) : start.run}
      />
      {otherWalk && (
        <ConfirmSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={t('switchWalk.title')}
          message={t('switchWalk.message', { from: otherWalk.startName, to: otherWalk.endName })}
          confirmLabel={t('switchWalk.confirm')}
          onConfirm={start.run}
        />
      )}
      <LocationAccessSheet {...accessSheet} />
    </>
  );
}
