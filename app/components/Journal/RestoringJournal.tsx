import { useTranslation } from 'react-i18next';
import { Notice, ScreenScroll, Skeleton } from '../Common';
import { WALK_CARD_HEIGHT } from './WalkCard';

export function RestoringJournal() {
  const { t } = useTranslation('journal');
  return (
    <ScreenScroll>
      <Notice icon="cloud-download" message={t('restoring')} />
      <Skeleton height={WALK_CARD_HEIGHT} />
      <Skeleton height={WALK_CARD_HEIGHT} />
    </ScreenScroll>
  );
}
