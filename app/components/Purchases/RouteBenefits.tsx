import { useTranslation } from 'react-i18next';
import { AppText, Column, Icon, Row } from '../Common';

const BENEFITS = [
  { key: 'stages', icon: 'trending-up' },
  { key: 'hostels', icon: 'bed' },
  { key: 'offline', icon: 'cloud-offline' },
] as const;

export function RouteBenefits() {
  const { t } = useTranslation('purchases');
  return (
    <Column gap="sm">
      {BENEFITS.map(({ key, icon }) => (
        <Row key={key}>
          <Icon name={icon} size={18} color="primaryText" />
          <AppText variant="caption">{t(`benefits.${key}`)}</AppText>
        </Row>
      ))}
    </Column>
  );
}
