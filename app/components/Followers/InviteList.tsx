import type { FollowLink } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteInvite,
  issueFollowLink,
  retryRevocation,
  revokeInvite,
} from '../../controllers/followers/invites';
import { runInBackground } from '../../controllers/runtime/toasts';
import type { Session } from '../../controllers/session/Session';
import type { InviteSummary } from '../../hooks/followers/useInvites';
import { useIsOnline } from '../../hooks/useRuntime';
import { ActionSheet, ConfirmSheet, ListCard, Notice, type SheetAction } from '../Common';
import { InviteRow } from './InviteRow';

type SheetName = 'actions' | 'replace' | 'revoke';

interface InviteListProps {
  session: Session;
  invites: InviteSummary[];
  onIssued: (link: FollowLink) => void;
}

export function InviteList({ session, invites, onIssued }: InviteListProps) {
  const { t } = useTranslation(['followers', 'common']);
  const isOnline = useIsOnline();
  const [selection, setSelection] = useState<InviteSummary | null>(null);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const getSheetControl = (name: SheetName) => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  function listActions({ id, state }: InviteSummary): SheetAction[] {
    if (state === 'revoked') {
      const onPress = () => runInBackground(session.runtime, deleteInvite(session, id));
      return [{ title: t('invite.remove'), icon: 'trash', tone: 'danger', onPress }];
    }
    if (state !== 'active') {
      const onPress = () => runInBackground(session.runtime, retryRevocation(session, id));
      return [{ title: t('common:retry'), icon: 'refresh', onPress }];
    }
    return [
      {
        title: t('replace.action'),
        subtitle: t('replace.subtitle'),
        icon: 'swap-horizontal',
        onPress: () => setOpenSheet('replace'),
      },
      {
        title: t('revoke.action'),
        subtitle: t('revoke.subtitle'),
        icon: 'ban',
        tone: 'danger',
        onPress: () => setOpenSheet('revoke'),
      },
    ];
  }

  return (
    <>
      <ListCard>
        {invites.map((invite) => (
          <InviteRow
            key={invite.id}
            invite={invite}
            onPress={() => {
              setSelection(invite);
              setOpenSheet('actions');
            }}
          />
        ))}
      </ListCard>
      {selection && (
        <>
          <ActionSheet
            {...getSheetControl('actions')}
            title={selection.label}
            subtitle={selection.state === 'active' ? undefined : t(`invite.${selection.state}`)}
            actions={listActions(selection)}
          />
          <ConfirmSheet
            {...getSheetControl('replace')}
            title={t('replace.title', { label: selection.label })}
            message={t('replace.message')}
            confirmLabel={t('replace.action')}
            confirmIcon="swap-horizontal"
            onConfirm={async () => onIssued(await issueFollowLink(session, selection))}
          >
            {!isOnline && <Notice tone="warning" icon="cloud-offline" message={t('offline')} />}
          </ConfirmSheet>
          <ConfirmSheet
            {...getSheetControl('revoke')}
            isDestructive
            title={t('revoke.title', { label: selection.label })}
            message={t('revoke.message')}
            confirmLabel={t('revoke.action')}
            confirmIcon="ban"
            onConfirm={() => revokeInvite(session, selection.id)}
          >
            {!isOnline && (
              <Notice tone="warning" icon="cloud-offline" message={t('revoke.offline')} />
            )}
          </ConfirmSheet>
        </>
      )}
    </>
  );
}
