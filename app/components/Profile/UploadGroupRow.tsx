import { useTranslation } from 'react-i18next';
import type { UploadCategory, UploadGroup } from '../../controllers/profile/pendingUploads';
import { ListRow, type IconName } from '../Common';

const CATEGORY_ICONS: Record<UploadCategory, IconName> = {
  routes: 'map',
  walks: 'walk',
  stageLogs: 'flag',
  photos: 'images',
  journalEntries: 'book',
  stamps: 'ribbon',
  places: 'location',
  followInvites: 'link',
  encouragements: 'heart',
  posts: 'megaphone',
  messages: 'chatbubble',
  moderation: 'hand-left',
  settings: 'options',
  other: 'sync',
};

export function UploadGroupRow({ group, hasFailed }: { group: UploadGroup; hasFailed?: boolean }) {
  const { t } = useTranslation('profile');
  const { category, itemCount: count } = group;
  return (
    <ListRow
      icon={CATEGORY_ICONS[category]}
      tone={hasFailed ? 'danger' : 'warning'}
      title={t(`uploads.category.${category}`)}
      subtitle={t(hasFailed ? 'uploads.failedCount' : 'uploads.waitingCount', { count })}
    />
  );
}
