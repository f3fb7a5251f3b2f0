import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime';
import type { MapViewProps } from '../../services/map/MapView';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorBoundary } from './ErrorBoundary';
import { Column } from './Layout';

/** The map, inside its own error boundary. It re-renders only when a prop's identity changes. */
export const MapCanvas = memo(function MapCanvas(props: MapViewProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  return (
    <ErrorBoundary
      renderFallback={(retry) => (
        <Column fill align="center" justify="center">
          <AppText color="textMuted">{t('mapFailed')}</AppText>
          <Button isCompact variant="tonal" icon="refresh" label={t('retry')} onPress={retry} />
        </Column>
      )}
    >
      <MapView {...props} />
    </ErrorBoundary>
  );
});
