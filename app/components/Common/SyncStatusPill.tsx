import type { OwnedCollection } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { getRecordKey } from '../../controllers/sync/uploadRecord';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Pill } from './Pill';

const STATUS_STYLES = {
  pending: { icon: 'cloud-upload', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const;

interface SyncStatusPillProps {
  collection: OwnedCollection;
  id: string;
}

/** Renders nothing once the record is uploaded. */
export function SyncStatusPill({ collection, id }: SyncStatusPillProps) {
  const { t } = useTranslation();
  const status = useSyncStatus(getRecordKey(collection, id));
  if (status === 'synced') return null;
  return <Pill {...STATUS_STYLES[status]} label={t(`sync.${status}`)} />;
}
