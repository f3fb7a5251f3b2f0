import type { Person } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setUserBlocked } from '../../controllers/connections/moderation';
import type { Session } from '../../controllers/session/Session';
import { chooseTrailVisibility } from '../../controllers/trail/trailVisibility';
import { useUser } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { ConfirmSheet, SwitchRow, type SheetControl } from '../Common';

export interface BlockSheetProps extends SheetControl {
  session: Session;
  person: Person;
  onBlocked?: () => void;
}

export function BlockSheet({ session, person, onBlocked, ...sheetControl }: BlockSheetProps) {
  const { t } = useTranslation('connections');
  const showToast = useToast();
  const isVisible = useUser()?.visibleOnTrail;
  const [shouldHide, setShouldHide] = useState(false);
  const name = person.displayName;

  async function confirmBlock(): Promise<void> {
    if (shouldHide) await chooseTrailVisibility(session, false);
    await setUserBlocked(session, person, true);
    showToast(t('block.done', { name }));
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      {...sheetControl}
      isDestructive
      title={t('block.title', { name })}
      message={t('block.message')}
      confirmLabel={t('menu.block')}
      confirmIcon="ban"
      onConfirm={confirmBlock}
    >
      {isVisible && (
        <SwitchRow
          title={t('block.hide')}
          subtitle={t('block.hideDetail')}
          value={shouldHide}
          onValueChange={setShouldHide}
        />
      )}
    </ConfirmSheet>
  );
}
