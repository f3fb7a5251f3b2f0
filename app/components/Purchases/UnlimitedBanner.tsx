import { useTranslation } from 'react-i18next';
import { AppText, Column, GradientCard, Icon, Row } from '../Common';

export function UnlimitedBanner() {
  const { t } = useTranslation('purchases');
  return (
    <GradientCard gradient="dusk">
      <Row gap="md">
        <Icon name="infinite" size={44} color="onPrimary" />
        <Column gap="none" fill>
          <AppText variant="heading" color="onPrimary">
            {t('offer.unlimited')}
          </AppText>
          <AppText variant="label" color="onPrimary">
            {t('offer.unlimitedDetail')}
          </AppText>
        </Column>
      </Row>
    </GradientCard>
  );
}
