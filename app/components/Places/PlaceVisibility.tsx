import { useTranslation } from 'react-i18next';
import { AppText, Icon, Row } from '../Common';

/** Says who sees a place. `isShared` is true for a place that belongs to a walk. */
export function PlaceVisibility({ isShared }: { isShared: boolean }) {
  const { t } = useTranslation('map');
  return (
    <Row>
      <Icon name={isShared ? 'eye-outline' : 'lock-closed-outline'} size={16} color="textMuted" />
      <AppText variant="small" color="textMuted">
        {t(isShared ? 'place.shared' : 'place.private')}
      </AppText>
    </Row>
  );
}
