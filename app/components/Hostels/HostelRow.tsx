import { getPhoneUrl, type Hostel } from '@vieira/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useHostelFacts } from '../../hooks/routes/useHostelFacts';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenUrl } from '../../hooks/useOpenUrl';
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

/** Uses no-break spaces inside each fact, so that the line wraps only between facts. */
function joinFacts(facts: (string | null)[]): string {
  return compact(facts)
    .map((fact) => fact.replaceAll(' ', '\u00a0'))
    .join('\u00a0· ');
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
          <Column gap="xs" fill>
            <AppText variant="bodyStrong">{name}</AppText>
            <Row wrap gap="xs">
              <AppText variant="caption" color="textMuted" style={styles.facts}>
                {joinFacts([distanceText, bedsText, priceText])}
              </AppText>
              <HostelStatusPill hostel={hostel} />
            </Row>
          </Column>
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
  // The pill moves to its own line only when less than `flexBasis` would remain for the text.
  facts: { flexGrow: 1, flexBasis: 110 },
  target: { flex: 1, paddingVertical: SPACING.md },
});
