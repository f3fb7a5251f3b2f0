import { useIsFocused } from '@react-navigation/native';
import { CONNECT_REFUSAL_REASONS, getFailureKind, getRefusalReason } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/theme';
import { useCameraAccess } from '../../hooks/connections/useCameraAccess';
import { useCodeScan } from '../../hooks/connections/useCodeScan';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText, Button, EmptyState, Notice, Skeleton, type ButtonProps } from '../Common';
import type { ConnectPanelProps } from './MyCodePanel';
import { Viewfinder } from './Viewfinder';

function ScanFailure({ error }: { error: unknown }) {
  const { t } = useTranslation(['connections', 'common']);
  const kind = getFailureKind(error);
  const reason = kind === 'offline' ? kind : getRefusalReason(error, CONNECT_REFUSAL_REASONS);
  return (
    <Notice tone="danger" message={reason ? t(`refusal.${reason}`) : t(`common:failure.${kind}`)} />
  );
}

export function ScanPanel({ session, onConnected }: ConnectPanelProps) {
  const { t } = useTranslation(['connections', 'common']);
  const isFocused = useIsFocused();
  const { access, requestAccess } = useCameraAccess();
  const { failure, isConnecting, handleScan, resetScan } = useCodeScan(session, onConnected);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const settings = useAsyncAction(session.services.device.openSettings);
  const cameraState = hasCameraFailed ? 'failed' : access;

  if (cameraState === null || !isFocused) return <Skeleton height={320} />;
  if (cameraState !== 'granted') {
    const actions: Record<typeof cameraState, ButtonProps> = {
      askable: { label: t('camera.askable.action'), icon: 'camera', onPress: requestAccess },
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
        accentIcons={['qr-code', cameraState === 'askable' ? 'people' : 'lock-closed']}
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
      {failure ? (
        <>
          <ScanFailure error={failure.error} />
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
