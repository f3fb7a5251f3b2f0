import { useTranslation } from 'react-i18next';
import type { Session } from '../../controllers/session/Session';
import { useTrailVisibility } from '../../hooks/trail/useTrailVisibility';
import { SwitchRow } from '../Common';

export function VisibilityRow({ session }: { session: Session }) {
  const { t } = useTranslation(['profile', 'trail']);
  const { isVisible, setIsVisible } = useTrailVisibility(session);
  return (
    <SwitchRow
      icon={isVisible ? 'eye' : 'eye-off'}
      tone="success"
      title={t('trail:visibility.show')}
      subtitle={t(isVisible ? 'visibility.on' : 'visibility.off')}
      value={isVisible}
      onValueChange={setIsVisible}
    />
  );
}
