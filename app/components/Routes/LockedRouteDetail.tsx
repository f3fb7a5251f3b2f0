import type { Route } from '@vieira/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { Button, HeroScreen, Notice } from '../Common';
import { RouteCover } from '../Covers/RouteCover';
import { GuideTopics } from './GuideTopics';
import { RouteOverview } from './RouteOverview';

export function LockedRouteDetail({ route, onUnlock }: { route: Route; onUnlock: () => void }) {
  const { t } = useTranslation('routes');
  const { language } = useFormatter();
  return (
    <HeroScreen
      heroKind="image"
      hero={<RouteCover routeId={route.id} variant="hero" />}
      title={route.name[language]}
      footer={<Button grow icon="lock-open" label={t('locked.unlock')} onPress={onUnlock} />}
    >
      <RouteOverview route={route} />
      <Notice tone="primary" icon="lock-closed" message={t('locked.message')} />
      {route.guide && <GuideTopics guide={route.guide} />}
    </HeroScreen>
  );
}
