import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { runInBackground } from '../../controllers/runtime/toasts';
import type { Session } from '../../controllers/session/Session';
import { updateUserSettings } from '../../controllers/session/userSettings';
import { SwitchRow } from '../Common';

export function VisibilityRow({ session }: { session: Session }) {
  const { t } = useTranslation('profile');
  const isVisible = useStore(session.userStore, (user) => user.visibleOnTrail);
  return (
    <SwitchRow
      icon={isVisible ? 'eye' : 'eye-off'}
      tone="success"
      title={t('visibility.title')}
      subtitle={t(isVisible ? 'visibility.on' : 'visibility.off')}
      value={isVisible}
      onValueChange={(visibleOnTrail) =>
        runInBackground(session.runtime, updateUserSettings(session, { visibleOnTrail }))
      }
    />
  );
}
