import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import { signOut } from '../../controllers/session/sessionLifecycle';
import { usePendingUploads } from '../../hooks/profile/usePendingUploads';
import { useCurrentWalk } from '../../hooks/useRecords';
import { useIsOnline } from '../../hooks/useRuntime';
import { useUser } from '../../hooks/useSession';
import { ConfirmSheet, ListRow, Notice } from '../Common';

function SignOutWarnings({ session }: { session: Session }) {
  const { t } = useTranslation('profile');
  const { itemCount, hasQueuedRevocation } = usePendingUploads(session);
  const walk = useCurrentWalk();
  const isOnline = useIsOnline();
  const isOnTrail = useUser()?.visibleOnTrail === true && walk !== null;
  return (
    <>
      {hasQueuedRevocation && (
        <Notice tone="danger" icon="link" message={t('signOut.queuedRevocation')} />
      )}
      {isOnTrail && !isOnline && <Notice icon="eye" message={t('signOut.stillVisible')} />}
      {walk?.openStage && <Notice tone="warning" icon="walk" message={t('signOut.openStage')} />}
      {itemCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload"
          message={t('signOut.unsynced', { count: itemCount })}
        />
      )}
    </>
  );
}

export function SignOutRow({ session }: { session: Session }) {
  const { t } = useTranslation('profile');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out"
        tone="neutral"
        title={t('signOut.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={() => signOut(session)}
      >
        <SignOutWarnings session={session} />
      </ConfirmSheet>
    </>
  );
}
