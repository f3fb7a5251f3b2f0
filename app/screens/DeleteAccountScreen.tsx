import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListCard,
  ListRow,
  Notice,
  OfflineBanner,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SectionHeader,
  SessionGate,
} from '../components/Common';
import { ConfirmDeletionSheet } from '../components/Profile/ConfirmDeletionSheet';
import type { Session } from '../controllers/session/Session';
import { useIsOnline } from '../hooks/useRuntime';

const SECTIONS = [
  {
    titleKey: 'deletion.erasedTitle',
    tone: 'primary',
    items: [
      { key: 'journal', icon: 'book' },
      { key: 'followers', icon: 'link' },
      { key: 'connections', icon: 'people' },
    ],
  },
  {
    titleKey: 'deletion.keptTitle',
    tone: 'success',
    items: [
      { key: 'purchases', icon: 'key' },
      { key: 'health', icon: 'fitness' },
    ],
  },
] as const;

function DeletionSummary({ session }: { session: Session }) {
  const { t } = useTranslation(['profile', 'common']);
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={<ScreenHeader dismissal="back" title={t('deletion.title')} />}
      footer={
        <Button
          grow
          variant="danger"
          icon="trash"
          label={t('deletion.start')}
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <OfflineBanner message={t('common:failure.offline')} />
      <ScreenScroll>
        <Notice
          tone="warning"
          title={t('deletion.warningTitle')}
          message={t('deletion.warning', { email: session.email })}
        />
        {SECTIONS.map(({ titleKey, tone, items }) => (
          <Fragment key={titleKey}>
            <SectionHeader title={t(titleKey)} />
            <ListCard>
              {items.map(({ key, icon }) => (
                <ListRow
                  key={key}
                  icon={icon}
                  tone={tone}
                  title={t(`deletion.item.${key}`)}
                  subtitle={t(`deletion.item.${key}Detail`)}
                />
              ))}
            </ListCard>
          </Fragment>
        ))}
      </ScreenScroll>
      <ConfirmDeletionSheet
        session={session}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

export function DeleteAccountScreen() {
  return <SessionGate>{(session) => <DeletionSummary session={session} />}</SessionGate>;
}
