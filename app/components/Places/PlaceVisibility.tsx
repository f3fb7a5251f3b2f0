import { useTranslation } from 'react-i18next';
import { AudienceNote } from '../Common';

/** Says who sees a place. `isShared` is true for a place that belongs to a walk. */
export function PlaceVisibility({ isShared }: { isShared: boolean }) {
  const { t } = useTranslation('map');
  return (
    <AudienceNote
      icon={isShared ? 'eye-outline' : 'lock-closed-outline'}
      text={t(isShared ? 'place.shared' : 'place.private')}
    />
  );
}
