import { useNavigation } from '@react-navigation/native';
import {
  getPhoneUrl,
  groupHostelsByVillage,
  listReachableHostels,
  type Hostel,
  type WalkDay,
} from '@vieira/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useHostelFacts } from '../../hooks/routes/useHostelFacts';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useOffsetFormatter } from '../../hooks/useOffsetFormatter';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Column, IconButton, ListRow, Sheet } from '../Common';
import { HostelRow } from '../Hostels/HostelRow';

interface HostelCardProps {
  hostel: Hostel;
  offsetKm: number;
  onPress: () => void;
}

function HostelCard({ hostel, offsetKm, onPress }: HostelCardProps) {
  const { name, phone } = hostel;
  const { t } = useTranslation(['walk', 'routes']);
  const { formatKm } = useFormatter();
  const { bedsText } = useHostelFacts(hostel);
  const { describeOffset } = useOffsetFormatter(t('hostels.here'));
  const openUrl = useOpenUrl();
  const facts =
    offsetKm >= 0 ? [t('hostels.next'), formatKm(offsetKm)] : [describeOffset(offsetKm)];
  return (
    <View style={useStyles().card}>
      <ListRow
        icon="bed"
        title={name}
        subtitle={compact([...facts, bedsText]).join(' · ')}
        onPress={onPress}
        action={
          phone !== null && (
            <IconButton
              icon="call"
              label={t('routes:hostel.callNamed', { name })}
              onPress={() => openUrl(getPhoneUrl(phone))}
            />
          )
        }
      />
    </View>
  );
}

/** The next hostel that is not closed. Pressing it lists the others within reach. */
export function NextHostel({ day: { route, kmAlong } }: { day: WalkDay }) {
  const { t } = useTranslation('walk');
  const navigation = useNavigation();
  const { describeOffset } = useOffsetFormatter(t('hostels.here'));
  const [isListOpen, setIsListOpen] = useState(false);
  const hostels = listReachableHostels(route, kmAlong, useToday());
  const nextHostel = hostels.find((hostel) => hostel.kmAlong >= kmAlong) ?? hostels.at(-1);
  if (!nextHostel) return null;

  return (
    <>
      <HostelCard
        hostel={nextHostel}
        offsetKm={nextHostel.kmAlong - kmAlong}
        onPress={() => setIsListOpen(true)}
      />
      <Sheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={t('hostels.title')}
        subtitle={t('hostels.subtitle')}
      >
        {groupHostelsByVillage(hostels).map((group) => (
          <Column key={group.hostels[0]?.id} gap="none">
            {group.villageName !== null && (
              <AppText role="heading" variant="label" color="primaryText">
                {group.villageName}
              </AppText>
            )}
            {group.hostels.map((hostel) => (
              <HostelRow
                key={hostel.id}
                hostel={hostel}
                hasCallAction
                distanceLabel={describeOffset(hostel.kmAlong - kmAlong)}
                onPress={() =>
                  navigation.navigate('HostelDetail', { routeId: route.id, hostelId: hostel.id })
                }
              />
            ))}
          </Column>
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
}));
