import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { Sheet, type SheetControl } from './Sheet';

interface ConfirmSheetProps extends SheetControl {
  title: string;
  /** Says what will happen or be lost. */
  message: string;
  confirmLabel: string;
  confirmIcon?: IconName;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the failure when it rejects. */
  onConfirm: () => unknown;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { isOpen, onClose, title, message, isDestructive, onConfirm, children } = props;
  const { t } = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <AppText color="textMuted">{message}</AppText>
      {children}
      <Column gap="xs">
        <Button
          label={props.confirmLabel}
          icon={props.confirmIcon}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={confirmation.isRunning}
          onPress={confirmation.run}
        />
        <Button variant="text" label={t('cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
