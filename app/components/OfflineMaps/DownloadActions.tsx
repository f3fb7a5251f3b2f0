import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { DownloadRefusalReason } from '../../controllers/offlineMaps/regions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { Button, Notice } from '../Common';

interface DownloadActionsProps {
  refusalReason: DownloadRefusalReason | null;
  onDownload: (options: { allowsMobileData: boolean }) => Promise<void>;
  onOpenDownloads: () => void;
}

/** The buttons of the download sheet. On mobile data they ask whether to use it. */
export function DownloadActions({
  refusalReason,
  onDownload,
  onOpenDownloads,
}: DownloadActionsProps) {
  const { t } = useTranslation('offlineMaps');
  const { isOnline, isMetered } = useStore(useRuntime().deviceStore);
  const download = useAsyncAction(onDownload);
  const downloadOnWifi = () => download.run({ allowsMobileData: false });

  if (refusalReason) {
    return (
      <>
        <Notice
          tone={refusalReason === 'tilePackLimit' ? 'warning' : 'info'}
          message={t(`refusal.${refusalReason}`)}
        />
        <Button variant="tonal" label={t('viewDownloads')} onPress={onOpenDownloads} />
      </>
    );
  }
  if (!isOnline) {
    return (
      <>
        <Notice tone="warning" icon="cloud-offline" message={t('sheet.offline')} />
        <Button icon="time-outline" label={t('sheet.downloadLater')} onPress={downloadOnWifi} />
      </>
    );
  }
  if (isMetered) {
    return (
      <>
        <Notice tone="warning" icon="cellular" message={t('mobileData.question')} />
        <Button icon="wifi" label={t('mobileData.wait')} onPress={downloadOnWifi} />
        <Button
          variant="tonal"
          label={t('mobileData.allow')}
          onPress={() => download.run({ allowsMobileData: true })}
        />
      </>
    );
  }
  return (
    <Button
      icon="download-outline"
      label={t('sheet.download')}
      isBusy={download.isRunning}
      onPress={downloadOnWifi}
    />
  );
}
