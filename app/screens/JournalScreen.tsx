import { useTranslation } from 'react-i18next';
import {
  OfflineBanner,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SignInPrompt,
} from '../components/Common';
import { WalkList } from '../components/Journal/WalkList';
import { useSession } from '../hooks/useSession';

export function JournalScreen() {
  const { t } = useTranslation('journal');
  const session = useSession();
  return (
    <Screen header={<ScreenHeader icon="book" title={t('title')} subtitle={t('subtitle')} />}>
      {session ? (
        <>
          <OfflineBanner message={t('offline')} />
          <WalkList />
        </>
      ) : (
        <ScreenScroll>
          <SignInPrompt
            icon="book"
            accentIcons={['camera', 'ribbon']}
            title={t('guest.title')}
            message={t('guest.message')}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}
