import { useTranslation } from 'react-i18next';
import { useRequireSession } from '../../hooks/useSession';
import { AppText, Button, Column } from '../Common';
import { CoverCard } from './CoverCard';

export function GuestCard() {
  const { t } = useTranslation(['profile', 'auth']);
  const requireSession = useRequireSession();
  return (
    <CoverCard routeId="frances">
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {t('guest.title')}
        </AppText>
        <AppText color="textMuted">{t('auth:signIn.intro')}</AppText>
      </Column>
      <Button icon="log-in-outline" label={t('auth:signIn.action')} onPress={requireSession} />
    </CoverCard>
  );
}
