import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { disconnectUser } from '../../controllers/connections/moderation';
import type { Session } from '../../controllers/session/Session';
import { useConversations } from '../../hooks/connections/useConversations';
import type { PersonMenu } from '../../hooks/connections/usePersonMenu';
import { useToast } from '../../hooks/useToast';
import { ActionSheet, ConfirmSheet, type SheetAction } from '../Common';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

interface PersonMenuSheetsProps {
  session: Session;
  menu: PersonMenu;
  /** Set inside a conversation. Called after a block or a disconnection has ended it. */
  onConversationEnded?: () => void;
}

/** The actions on another pilgrim, and the sheet that confirms each of them. */
export function PersonMenuSheets({ session, menu, onConversationEnded }: PersonMenuSheetsProps) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const showToast = useToast();
  const conversations = useConversations();
  const { target, step, setStep } = menu;
  if (!target) return null;

  const { person, postId = null } = target;
  const name = person.displayName;
  const pairId = conversations.find(
    (conversation) => conversation.person.userId === person.userId,
  )?.pairId;
  const isConnected = pairId !== undefined;
  const closeSheet = () => setStep(null);
  const sheetProps = { session, person, onClose: closeSheet, onBlocked: onConversationEnded };

  const actions = compact<SheetAction | false>([
    isConnected &&
      !onConversationEnded && {
        icon: 'chatbubble',
        title: t('menu.message'),
        onPress: () => navigation.navigate('Conversation', { pairId }),
      },
    !isConnected && {
      icon: 'qr-code',
      title: t('menu.connect'),
      subtitle: t('menu.connectDetail'),
      onPress: () => navigation.navigate('Connect', { section: 'scan' }),
    },
    isConnected && {
      icon: 'person-remove',
      tone: 'neutral',
      title: t('menu.disconnect'),
      onPress: () => setStep('disconnect'),
    },
    { icon: 'flag', tone: 'warning', title: t('menu.report'), onPress: () => setStep('report') },
    { icon: 'ban', tone: 'danger', title: t('menu.block'), onPress: () => setStep('block') },
  ]);

  async function confirmDisconnection(): Promise<void> {
    await disconnectUser(session, person.userId);
    showToast(t('disconnect.done', { name }));
    onConversationEnded?.();
  }

  return (
    <>
      <ActionSheet
        isOpen={step === 'menu'}
        onClose={closeSheet}
        title={name}
        subtitle={target.subtitle}
        actions={actions}
      />
      <ConfirmSheet
        isDestructive
        isOpen={step === 'disconnect'}
        onClose={closeSheet}
        title={t('disconnect.title', { name })}
        message={t('disconnect.message')}
        confirmLabel={t('menu.disconnect')}
        confirmIcon="person-remove"
        onConfirm={confirmDisconnection}
      />
      <BlockSheet {...sheetProps} key={`block/${person.userId}`} isOpen={step === 'block'} />
      <ReportSheet
        {...sheetProps}
        key={`report/${person.userId}`}
        isOpen={step === 'report'}
        postId={postId}
      />
    </>
  );
}
