import { findNearestVillage, measureDistanceM, type Coordinates, type Route } from '@vieira/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACING } from '../../constants/theme';
import type { DevicePosition } from '../../controllers/walk/devicePosition';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { createStylesHook } from '../../hooks/useTheme';
import { useDevicePosition } from '../../hooks/walk/useDevicePosition';
import { AppText, Button, Column, Notice, Sheet, type SheetControl } from '../Common';
import { LocationAccessSheet } from './LocationAccessSheet';

const EMERGENCY_URL = 'tel:112';

/** Uses decimal points in every language, so that the text can be pasted into a map. */
function formatCoordinates([lon, lat]: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(5)}°${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(5)}°${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

function PositionCard({ route, position }: { route: Route; position: DevicePosition }) {
  const { coordinates, recordedAt } = position;
  const { t } = useTranslation('walk');
  const { language, formatKm, formatAge } = useFormatter();
  const copyText = useCopyText();
  const now = useNow();
  const village = findNearestVillage(route, coordinates);
  const villageText =
    village &&
    t('distanceFrom', {
      distance: formatKm(measureDistanceM(coordinates, [village.lon, village.lat]) / 1000),
      place: village.name,
    });
  const description = compact([villageText, route.name[language]]).join(' · ');
  const copyPosition = () => copyText(`${formatCoordinates(coordinates)}\n${description}`);

  return (
    <>
      <Column gap="xs" style={useStyles().card}>
        <AppText variant="label" color="danger">
          {t('emergency.readOut')}
        </AppText>
        <AppText variant="heading" isTabular selectable>
          {formatCoordinates(coordinates)}
        </AppText>
        <AppText>{description}</AppText>
        <AppText variant="small" color="textMuted">
          {t('emergency.measured', { age: formatAge(recordedAt, now) })}
        </AppText>
      </Column>
      <Button
        variant="tonal"
        icon="copy-outline"
        label={t('emergency.copy')}
        onPress={copyPosition}
      />
    </>
  );
}

/** Needs no network: the position comes from GPS and the villages from the bundled route. */
export function EmergencySheet({ route, isOpen, onClose }: SheetControl & { route: Route }) {
  const { t } = useTranslation('walk');
  const openUrl = useOpenUrl();
  const { coordinates, lastPosition, requestPosition, accessSheet } = useDevicePosition(isOpen);
  const request = useAsyncAction(requestPosition);
  return (
    <>
      <Sheet
        isOpen={isOpen && !accessSheet.isOpen}
        onClose={onClose}
        title={t('emergency.title')}
        subtitle={t('emergency.subtitle')}
      >
        {lastPosition ? (
          <PositionCard route={route} position={lastPosition} />
        ) : (
          <Notice tone="warning" message={t('emergency.unknown')} />
        )}
        {!coordinates && (
          <Button
            variant="tonal"
            icon="locate"
            label={t('emergency.locate')}
            isBusy={request.isRunning}
            onPress={request.run}
          />
        )}
        <Button icon="call" label={t('emergency.call')} onPress={() => openUrl(EMERGENCY_URL)} />
      </Sheet>
      <LocationAccessSheet {...accessSheet} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.background },
}));
