import type { FollowLink } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  EmptyState,
  GradientCard,
  MissingContentScreen,
  OfflineBanner,
  Screen,
  ScreenHeader,
  ScreenScroll,
  Skeleton,
} from '../components/Common';
import { CreateInviteSheet } from '../components/Followers/CreateInviteSheet';
import { FollowerAccessCard } from '../components/Followers/FollowerAccessCard';
import { FollowLinkSheet } from '../components/Followers/FollowLinkSheet';
import { InviteList } from '../components/Followers/InviteList';
import { NotificationNotice } from '../components/Followers/NotificationNotice';
import { useInvites } from '../hooks/followers/useInvites';
import { useFormatter } from '../hooks/useFormatter';
import { useIsRestoring, useRecord, useRouteById } from '../hooks/useRecords';
import { useSession } from '../hooks/useSession';
import type { ScreenProps } from '../navigation/types';

export function FollowersScreen({ route: { params } }: ScreenProps<'Followers'>) {
  const { t } = useTranslation('followers');
  const { language } = useFormatter();
  const session = useSession();
  const walk = useRecord('walks', params.walkId);
  const route = useRouteById(walk?.routeId);
  const invites = useInvites(params.walkId);
  const isRestoring = useIsRestoring('followInvites');
  const [openSheet, setOpenSheet] = useState<'create' | 'link' | null>(null);
  const [link, setLink] = useState<FollowLink | null>(null);
  if (!session || !walk) return <MissingContentScreen />;

  const followerCount = invites.filter(({ state }) => state !== 'revoked').length;
  const closeSheet = () => setOpenSheet(null);

  function showLink(issuedLink: FollowLink): void {
    setLink(issuedLink);
    setOpenSheet('link');
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={route?.name[language]}
          icon="people"
          dismissal="close"
        />
      }
      footer={
        <Button
          grow
          label={t('create.action')}
          icon="person-add"
          onPress={() => setOpenSheet('create')}
        />
      }
    >
      <OfflineBanner message={t('offline')} />
      <ScreenScroll>
        {invites.length === 0 && isRestoring && <Skeleton height={220} />}
        {invites.length === 0 && !isRestoring && (
          <EmptyState
            icon="people"
            accentIcons={['link', 'heart']}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )}
        {followerCount > 0 && (
          <GradientCard gradient="raspberry">
            <AppText variant="heading" color="onPrimary">
              {t('summary.followers', { count: followerCount })}
            </AppText>
            <AppText variant="caption" color="onPrimary">
              {t(walk.status === 'finished' ? 'summary.finished' : 'summary.open')}
            </AppText>
          </GradientCard>
        )}
        {invites.length > 0 && (
          <InviteList session={session} invites={invites} onIssued={showLink} />
        )}
        {followerCount > 0 && walk.status !== 'finished' && (
          <NotificationNotice session={session} />
        )}
        <FollowerAccessCard />
      </ScreenScroll>
      <CreateInviteSheet
        session={session}
        walkId={walk.id}
        isOpen={openSheet === 'create'}
        onClose={closeSheet}
        onIssued={showLink}
      />
      {link && <FollowLinkSheet link={link} isOpen={openSheet === 'link'} onClose={closeSheet} />}
    </Screen>
  );
}
