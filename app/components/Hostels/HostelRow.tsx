import { getPhoneUrl, type Hostel } from '@vieira/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useHostelFacts } from '../../hooks/routes/useHostelFacts';
import { useOpenUrl } from '../../hooks/routes/useOpenUrl';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Column, IconButton, IconTile, Row, Touchable } from '../Common';
import { HostelStatusPill } from './HostelStatusPill';

interface HostelRowProps {
  hostel: Hostel;
  onPress: () => void;
  /** Replaces the hostel's km along the route, for example with "1.5 km ahead". */
  distanceLabel?: string;
  /** Adds a Call button if the hostel lists a phone number. */
  hasCallAction?: boolean;
}

export function HostelRow({ hostel, onPress, distanceLabel, hasCallAction }: HostelRowProps) {
  const { t } = useTranslation('routes');
  const { formatNumber } = useFormatter();
  const { bedsText, priceText } = useHostelFacts(hostel);
  const openUrl = useOpenUrl();
  const { name, phone, kmAlong } = hostel;
  const distanceText = distanceLabel ?? t('kmMark', { km: formatNumber(kmAlong, 1) });
  return (
    <Row>
      <Touchable onPress={onPress} style={styles.target}>
        <Row gap="md">
          <IconTile icon="bed" />
          <Row fill wrap gap="xs" justify="space-between">
            <Column gap="none" style={styles.text}>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="caption" color="textMuted">
                {compact([distanceText, bedsText, priceText]).join(' · ')}
              </AppText>
            </Column>
            <HostelStatusPill hostel={hostel} />
          </Row>
        </Row>
      </Touchable>
      {hasCallAction && phone !== null && (
        <IconButton
          icon="call"
          label={t('hostel.callNamed', { name })}
          onPress={() => openUrl(getPhoneUrl(phone))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, paddingVertical: SPACING.md },
  text: { maxWidth: '100%' },
});
