import { useTranslation } from 'react-i18next';
import type { ImportFailure } from '../../controllers/photos/importFailure';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useRuntime';
import { Notice } from '../Common';

interface ImportFailureNoticeProps {
  failure: ImportFailure;
  /** How many of the picked photos the failure affects. */
  failedCount?: number;
  onRetry?: () => void;
}

export function ImportFailureNotice({ failure, failedCount, onRetry }: ImportFailureNoticeProps) {
  const { t } = useTranslation(['photos', 'common']);
  const openSettings = useAsyncAction(useServices().device.openSettings);
  const isDenied = failure === 'cameraDenied';
  const settingsAction = { label: t('common:openSettings'), onPress: openSettings.run };
  const retryAction = onRetry && { label: t('common:retry'), onPress: onRetry };
  return (
    <Notice
      tone={isDenied ? 'warning' : 'danger'}
      title={failedCount ? t('notAdded', { count: failedCount }) : t(`failure.${failure}.title`)}
      message={t(`failure.${failure}.message`)}
      action={isDenied ? settingsAction : retryAction}
    />
  );
}
