import type { Walk } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUser } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';
import { AppText, Column, GradientCard, Pill, Row } from '../Common';
import { ScallopMark } from '../Covers/ScallopMark';

export function PassportCover({ walk, stampCount }: { walk: Walk; stampCount: number }) {
  const { t } = useTranslation(['stamps', 'common']);
  const { colors } = useTheme();
  const user = useUser();
  return (
    <GradientCard gradient="raspberry">
      <Row gap="lg">
        <ScallopMark size={52} color={colors.onPrimary} />
        <Column gap="none" fill>
          <AppText variant="smallStrong" color="onPrimary" style={styles.title}>
            {t('passport')}
          </AppText>
          <Row wrap justify="space-between" gap="xs">
            <AppText variant="heading" color="onPrimary">
              {user?.displayName}
            </AppText>
            {stampCount > 0 && (
              <Pill tone="overlay" icon="ribbon" label={t('stampCount', { count: stampCount })} />
            )}
          </Row>
          <AppText variant="caption" color="onPrimary">
            {t('common:fromTo', { from: walk.startName, to: walk.endName })}
          </AppText>
        </Column>
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  title: { textTransform: 'uppercase', letterSpacing: 1.5 },
});
