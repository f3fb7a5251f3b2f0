import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../constants/theme';
import { AppText, Avatar, GradientCard, Icon, Row } from '../Common';

export function ConnectedPanel({ ownName, otherName }: { ownName: string; otherName: string }) {
  const { t } = useTranslation('connections');
  return (
    <GradientCard gradient="dusk" style={styles.card}>
      <Row gap="md">
        <Avatar name={ownName} size={80} />
        <Animated.View entering={ZoomIn}>
          <Icon name="checkmark-circle" size={40} color="onPrimary" />
        </Animated.View>
        <Avatar name={otherName} size={80} />
      </Row>
      <AppText role="alert" variant="title" color="onPrimary" align="center">
        {t('connected.title', { name: otherName })}
      </AppText>
      <AppText color="onPrimary" align="center">
        {t('connected.message')}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.cover,
  },
});
