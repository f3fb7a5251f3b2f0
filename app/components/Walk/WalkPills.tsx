import { useNavigation } from '@react-navigation/native';
import { measureKmToAmenity, type WalkDay } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { MIN_OFFSET_KM } from '../../hooks/useOffsetFormatter';
import { useWalkRecords } from '../../hooks/useRecords';
import { Pill, Row, Touchable } from '../Common';

const AMENITY_PILLS = [
  { type: 'water', icon: 'water', tone: 'info' },
  { type: 'food', icon: 'restaurant', tone: 'warning' },
] as const;

/** The distances to the next water and food, and the button that opens the followers. */
export function WalkPills({ day: { walk, route, kmAlong } }: { day: WalkDay }) {
  const { t } = useTranslation('walk');
  const { formatKm } = useFormatter();
  const navigation = useNavigation();
  const invites = useWalkRecords('followInvites', walk.id);
  const count = invites.filter((invite) => invite.status === 'active').length;
  const followersLabel = count > 0 ? t('active.following', { count }) : t('active.invite');
  return (
    <Row wrap style={styles.row}>
      {AMENITY_PILLS.map(({ type, icon, tone }) => {
        const km = measureKmToAmenity(route, kmAlong, type);
        if (km === null) return null;
        const distance = km < MIN_OFFSET_KM ? t('active.here') : formatKm(km);
        const label = t(`active.${type}`, { distance });
        return <Pill key={type} icon={icon} tone={tone} label={label} />;
      })}
      <Touchable
        aria-label={followersLabel}
        onPress={() => navigation.navigate('Followers', { walkId: walk.id })}
        style={styles.target}
      >
        <Pill icon="heart" label={followersLabel} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -10 },
});
