import { useNavigation } from '@react-navigation/native';
import type { Presence } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { PersonMenuTarget } from '../../hooks/connections/usePersonMenu';
import { useFormatter } from '../../hooks/useFormatter';
import { useOffsetFormatter } from '../../hooks/useOffsetFormatter';
import { AppText, Avatar, IconButton, ListRow } from '../Common';

interface PersonRowProps {
  presence: Presence;
  viewerKm: number;
  now: number;
  /** Set if the viewer is connected to this person. */
  pairId: string | undefined;
  onOpenMenu: (target: PersonMenuTarget) => void;
}

export function PersonRow({ presence, viewerKm, now, pairId, onOpenMenu }: PersonRowProps) {
  const { t } = useTranslation(['trail', 'connections']);
  const navigation = useNavigation();
  const { formatOffset, describeOffset } = useOffsetFormatter();
  const { displayName: name, village, updatedAt } = presence;
  const age = useFormatter().formatAge(updatedAt, now);
  const offsetKm = presence.kmAlong - viewerKm;

  const openMenu = () =>
    onOpenMenu({
      person: presence,
      subtitle: [describeOffset(offsetKm), village, age].join(' · '),
    });

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={pairId ? `${t('people.connected')} · ${age}` : age}
      trailing={
        <AppText isTabular variant="bodyStrong">
          {formatOffset(offsetKm)}
        </AppText>
      }
      onPress={pairId ? () => navigation.navigate('Conversation', { pairId }) : openMenu}
      action={
        <View style={styles.menuButton}>
          <IconButton
            icon="ellipsis-vertical"
            tone="plain"
            label={t('connections:menu.options', { name })}
            onPress={openMenu}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  menuButton: { marginLeft: -SPACING.md, marginRight: -SPACING.lg },
});
