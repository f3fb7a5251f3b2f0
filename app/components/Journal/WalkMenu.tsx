import { useNavigation } from '@react-navigation/native';
import type { WalkJournal } from '@vieira/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteWalk } from '../../controllers/journal/deleteWalk';
import { exportWalk } from '../../controllers/journal/exportWalk';
import type { Session } from '../../controllers/session/Session';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useWalkRecords } from '../../hooks/useRecords';
import { useIsOnline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { ActionSheet, ConfirmSheet, IconButton, Notice, type SheetAction } from '../Common';

interface WalkMenuProps {
  session: Session;
  journal: WalkJournal;
  title: string;
}

/** The journal's menu button and its sheets. */
export function WalkMenu({ session, journal, title }: WalkMenuProps) {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const gpxExport = useAsyncAction(() => exportWalk(session.services, title, journal));
  const { id: walkId, status, startName, endName } = journal.walk;
  const isOnline = useIsOnline();
  const hasActiveLinks = useWalkRecords('followInvites', walkId).some(
    (invite) => invite.status === 'active',
  );

  async function confirmDeletion(): Promise<void> {
    await deleteWalk(session, walkId);
    navigation.navigate('Tabs', { screen: 'Journal' }, { pop: true });
    showToast(t('menu.deleted'));
  }

  const actions = compact<SheetAction | false>([
    {
      title: t('followers'),
      subtitle: t('menu.followersDetail'),
      icon: 'heart',
      onPress: () => navigation.navigate('Followers', { walkId }),
    },
    status === 'finished' && {
      title: t('openRecap'),
      icon: 'trophy',
      tone: 'warning',
      onPress: () => navigation.navigate('Recap', { walkId }, { pop: true }),
    },
    journal.stageLogs.some(({ track }) => track !== '') && {
      title: t('menu.export'),
      subtitle: t('menu.exportDetail'),
      icon: 'share-outline',
      tone: 'info',
      onPress: gpxExport.run,
    },
    {
      title: t('menu.delete'),
      icon: 'trash',
      tone: 'danger',
      onPress: () => setOpenSheet('delete'),
    },
  ]);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:more')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={title}
        subtitle={t('common:fromTo', { from: startName, to: endName })}
        actions={actions}
      />
      <ConfirmSheet
        isDestructive
        isOpen={openSheet === 'delete'}
        onClose={() => setOpenSheet(null)}
        title={t('menu.deleteTitle')}
        message={t('menu.deleteMessage')}
        confirmLabel={t('menu.delete')}
        confirmIcon="trash"
        onConfirm={confirmDeletion}
      >
        {hasActiveLinks && !isOnline && (
          <Notice tone="warning" icon="cloud-offline" message={t('menu.linksPending')} />
        )}
      </ConfirmSheet>
    </>
  );
}
