import { getLocalDate } from '@vieira/core';
import { maxBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, SPACING } from '../../constants/theme';
import type { Session } from '../../controllers/session/Session';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecords } from '../../hooks/useRecords';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Avatar, Column, IconButton, Row } from '../Common';
import { CoverCard } from './CoverCard';
import { DisplayNameSheet } from './DisplayNameSheet';
import { LifetimeStats } from './LifetimeStats';

const AVATAR_SIZE = 76;

export function WalkerCard({ session }: { session: Session }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { displayName, createdAt } = useStore(session.userStore);
  const latestWalk = maxBy(useRecords('walks'), (walk) => walk.createdAt);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <CoverCard routeId={latestWalk?.routeId ?? 'frances'}>
      <View style={styles.avatarRing}>
        <Avatar name={displayName} size={AVATAR_SIZE} />
      </View>
      <Row align="flex-start">
        <Column gap="none" fill>
          <AppText role="heading" variant="heading">
            {displayName}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {session.email}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('memberSince', { date: formatDate(getLocalDate(createdAt)) })}
          </AppText>
        </Column>
        <IconButton
          icon="create-outline"
          label={t('editName')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <View style={styles.divider} />
      <LifetimeStats />
      <DisplayNameSheet session={session} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </CoverCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  avatarRing: {
    alignSelf: 'flex-start',
    marginTop: -AVATAR_SIZE + SPACING.sm,
    marginBottom: -SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
