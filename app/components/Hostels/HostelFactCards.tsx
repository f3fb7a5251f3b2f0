import type { Hostel } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useHostelFacts } from '../../hooks/routes/useHostelFacts';
import { AppText, Card, Column, IconTile, Row, type IconName } from '../Common';

interface FactCardProps {
  icon: IconName;
  /** Null if the listing omits it. */
  value: string | null;
  hint: string;
  unknownText: string;
}

function FactCard({ icon, value, hint, unknownText }: FactCardProps) {
  const { t } = useTranslation('routes');
  const isListed = value !== null;
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} size={36} tone={isListed ? 'primary' : 'neutral'} />
      <Column accessible gap="none">
        <Row style={styles.value}>
          <AppText variant={isListed ? 'heading' : 'bodyStrong'}>{value ?? unknownText}</AppText>
        </Row>
        <AppText variant="small" color="textMuted">
          {isListed ? hint : t('hostel.askAhead')}
        </AppText>
      </Column>
    </Card>
  );
}

export function HostelFactCards({ hostel }: { hostel: Hostel }) {
  const { t } = useTranslation('routes');
  const { bedsText, priceText } = useHostelFacts(hostel);
  return (
    <Row gap="md" align="stretch">
      <FactCard
        icon="bed"
        value={bedsText}
        hint={t('hostel.bedsHint')}
        unknownText={t('hostel.bedsUnknown')}
      />
      <FactCard
        icon="wallet"
        value={priceText}
        hint={t(hostel.isDonation ? 'hostel.donationHint' : 'hostel.priceHint')}
        unknownText={t('hostel.priceUnknown')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: SPACING.sm }, value: { minHeight: 28 } });
