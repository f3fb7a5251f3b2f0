import { useNavigation } from '@react-navigation/native';
import { isPresenceFresh } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { Session } from '../../controllers/session/Session';
import { useTrailVisibility } from '../../hooks/trail/useTrailVisibility';
import { useFormatter } from '../../hooks/useFormatter';
import { ListCard, ListRow, Notice, SwitchRow } from '../Common';

interface VisibilityNoticeProps {
  session: Session;
  /** Time of the viewer's last fix. */
  recordedAt: number;
  now: number;
}

/** Says why others cannot see the viewer. Renders nothing while they can. */
export function VisibilityNotice({ session, recordedAt, now }: VisibilityNoticeProps) {
  const { t } = useTranslation('trail');
  const { formatAge } = useFormatter();
  const { isVisible, setIsVisible } = useTrailVisibility(session);

  if (!isVisible) {
    const action = { label: t('visibility.show'), onPress: () => setIsVisible(true) };
    return <Notice icon="eye-off" message={t('visibility.hidden')} action={action} />;
  }
  if (isPresenceFresh(recordedAt, now)) return null;
  return (
    <Notice icon="time" message={t('visibility.stale', { age: formatAge(recordedAt, now) })} />
  );
}

export function TrailSettingsCard({ session }: { session: Session }) {
  const { t } = useTranslation(['trail', 'connections']);
  const navigation = useNavigation();
  const { isVisible, setIsVisible } = useTrailVisibility(session);

  return (
    <View style={{ paddingTop: SPACING.xl }}>
      <ListCard>
        <ListRow
          icon="qr-code"
          title={t('connections:connect.myCode')}
          subtitle={t('connections:connect.subtitle')}
          onPress={() => navigation.navigate('Connect', { section: 'myCode' })}
        />
        <SwitchRow
          icon={isVisible ? 'eye' : 'eye-off'}
          tone="info"
          title={t('visibility.show')}
          subtitle={t('visibility.detail')}
          value={isVisible}
          onValueChange={setIsVisible}
        />
      </ListCard>
    </View>
  );
}
