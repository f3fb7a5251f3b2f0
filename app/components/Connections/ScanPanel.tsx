import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/theme';
import { useCameraAccess } from '../../hooks/connections/useCameraAccess';
import { useCodeScan } from '../../hooks/connections/useCodeScan';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText, Button, EmptyState, Notice, Skeleton, type ButtonProps } from '../Common';
import type { ConnectPanelProps } from './MyCodePanel';
import { Viewfinder } from './Viewfinder';

export function ScanPanel({ session, onConnected }: ConnectPanelProps) {
  const { t } = useTranslation(['connections', 'common']);
  const isFocused = useIsFocused();
  const { access, requestAccess } = useCameraAccess();
  const { failureMessage, isConnecting, handleScan, resetScan } = useCodeScan(session, onConnected);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const settings = useAsyncAction(session.services.device.openSettings);
  const cameraState = hasCameraFailed ? 'failed' : access;

  if (cameraState === null || !isFocused) return <Skeleton height={320} />;
  if (cameraState !== 'granted') {
    const actions: Record<typeof cameraState, ButtonProps> = {
      undetermined: {
        label: t('camera.undetermined.action'),
        icon: 'camera',
        onPress: requestAccess,
      },
      denied: { label: t('common:openSettings'), icon: 'settings', onPress: settings.run },
      failed: {
        label: t('common:retry'),
        icon: 'refresh',
        onPress: () => setHasCameraFailed(false),
      },
    };
    return (
      <EmptyState
        icon="camera"
        accentIcons={['qr-code', cameraState === 'undetermined' ? 'people' : 'lock-closed']}
        title={t(`camera.${cameraState}.title`)}
        message={t(`camera.${cameraState}.message`)}
        action={actions[cameraState]}
      />
    );
  }

  return (
    <>
      <Viewfinder
        isConnecting={isConnecting}
        onScan={handleScan}
        onCameraError={() => setHasCameraFailed(true)}
      />
      {failureMessage !== null ? (
        <>
          <Notice tone="danger" message={failureMessage} />
          <Button variant="tonal" icon="scan" label={t('scan.again')} onPress={resetScan} />
        </>
      ) : (
        <AppText color="textMuted" align="center" style={{ padding: SPACING.sm }}>
          {t('scan.instruction')}
        </AppText>
      )}
    </>
  );
}
