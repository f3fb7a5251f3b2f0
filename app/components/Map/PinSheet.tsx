import { useNavigation } from '@react-navigation/native';
import { findStageAtKm, type Amenity, type Hostel, type Photo, type Route } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocationText } from '../../hooks/map/useLocationText';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Button, ListRow, Sheet } from '../Common';
import { HostelRow } from '../Hostels/HostelRow';
import { PhotoThumbnail } from '../Photos/PhotoThumbnail';
import { PlaceSheet } from '../Places/PlaceSheet';
import { PLACE_TYPE_STYLES } from '../Places/placeTypeStyles';
import { PostSheet } from '../Trail/PostSheet';
import type { MapItem } from './mapItems';
import type { MapSheetControl } from './MapSheetControl';

interface RouteSheetProps extends MapSheetControl {
  route: Route;
}

function HostelSheet({ hostel, route, ...sheetProps }: RouteSheetProps & { hostel: Hostel }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const locationText = useLocationText(route, [hostel.lon, hostel.lat]);
  const openHostel = () =>
    navigation.navigate('HostelDetail', { routeId: route.id, hostelId: hostel.id });
  return (
    <Sheet {...sheetProps} title={t('pin.hostel')} subtitle={locationText}>
      <HostelRow hasCallAction hostel={hostel} onPress={openHostel} />
      <Button label={t('pin.hostelDetails')} onPress={openHostel} />
    </Sheet>
  );
}

function AmenitySheet({ amenity, route, ...sheetProps }: RouteSheetProps & { amenity: Amenity }) {
  const { t } = useTranslation(['map', 'common']);
  const { formatKm } = useFormatter();
  const { type, name, lon, lat, kmAlong } = amenity;
  const locationText = useLocationText(route, [lon, lat]);
  const stage = findStageAtKm(route, kmAlong);
  return (
    <Sheet {...sheetProps} title={name ?? t(`pin.${type}`)} subtitle={locationText}>
      {stage && (
        <ListRow
          {...PLACE_TYPE_STYLES[type]}
          title={t('pin.distanceBefore', {
            distance: formatKm(stage.endKm - kmAlong),
            name: stage.endName,
          })}
          subtitle={t('common:stageTitle', { order: stage.order })}
        />
      )}
      <AppText variant="caption" color="textMuted">
        {t(`pin.${type}Advice`)}
      </AppText>
    </Sheet>
  );
}

function PhotoSheet({ photo, ...sheetProps }: MapSheetControl & { photo: Photo }) {
  const { t } = useTranslation('map');
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const openPhoto = () => navigation.navigate('PhotoViewer', { photoId: photo.id });
  return (
    <Sheet {...sheetProps} title={t('pin.photo')} subtitle={formatDate(photo.date, 'long')}>
      <PhotoThumbnail photo={photo} onPress={openPhoto} style={styles.photo} />
      <Button
        variant="tonal"
        icon="expand-outline"
        label={t('pin.openPhoto')}
        onPress={openPhoto}
      />
    </Sheet>
  );
}

export function PinSheet({ item, route, ...sheetProps }: RouteSheetProps & { item: MapItem }) {
  switch (item.category) {
    case 'hostels':
      return <HostelSheet {...sheetProps} route={route} hostel={item.hostel} />;
    case 'water':
    case 'food':
      return <AmenitySheet {...sheetProps} route={route} amenity={item.amenity} />;
    case 'places':
      return <PlaceSheet {...sheetProps} fallbackRoute={route} place={item.place} />;
    case 'photos':
      return <PhotoSheet {...sheetProps} photo={item.photo} />;
    case 'posts':
      return (
        <PostSheet
          postId={sheetProps.isOpen ? item.pin.id : null}
          onClose={sheetProps.onClose}
          onLayout={sheetProps.onLayout}
        />
      );
  }
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 16 / 9 } });
