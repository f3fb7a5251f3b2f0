import { useNavigation } from '@react-navigation/native';
import {
  getRefusalReason,
  isRegionOutdated,
  listRangeStages,
  type OfflineRegion,
  type Route,
} from '@vieira/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RegionDownload } from '../../controllers/offlineMaps/downloadState';
import {
  allowMobileData,
  deleteRegion,
  retryRegion,
  updateRegion,
} from '../../controllers/offlineMaps/regions';
import { showFailure, showToast } from '../../controllers/runtime/toasts';
import { useAvailableRouteIds } from '../../hooks/routes/useRouteSummaries';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useRouteById } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { AppText, Button, Card, Column, ConfirmSheet, IconButton, Notice, Row } from '../Common';
import { RouteThumbnail } from '../Covers/RouteThumbnail';
import { RegionProgress } from './RegionProgress';

/** The next step for a region, if it has one. */
function RegionAction({
  download: { region, status, requiredNetwork },
}: {
  download: RegionDownload;
}) {
  const { t } = useTranslation(['offlineMaps', 'common', 'map']);
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isRouteAvailable = useAvailableRouteIds().includes(region.routeId);
  const mobileDataConsent = useAsyncAction(() => allowMobileData(runtime, region));

  if (status === 'failed') {
    const action = { label: t('common:retry'), onPress: () => retryRegion(runtime, region.id) };
    return <Notice tone="danger" message={t('region.failure')} action={action} />;
  }
  if (requiredNetwork === 'wifi') {
    const action = { label: t('mobileData.allow'), onPress: mobileDataConsent.run };
    return (
      <Notice tone="warning" icon="cellular" message={t('mobileData.question')} action={action} />
    );
  }
  if (status !== 'ready' || !isRouteAvailable) return null;
  return (
    <Button
      isCompact
      variant="tonal"
      icon="map-outline"
      label={t('map:showOnMap')}
      onPress={() =>
        navigation.navigate(
          'Tabs',
          { screen: 'Map', params: { routeId: region.routeId } },
          { pop: true },
        )
      }
    />
  );
}

function OutdatedNotice({ region, route }: { region: OfflineRegion; route: Route }) {
  const { t } = useTranslation('offlineMaps');
  const runtime = useRuntime();
  const update = useAsyncAction(
    () => updateRegion(runtime, region, route),
    (error) =>
      getRefusalReason(error, ['tilePackLimit'])
        ? showToast(runtime, t('refusal.tilePackLimit'), 'info')
        : showFailure(runtime, error),
  );
  return (
    <Notice
      tone="warning"
      title={t('outdated.title')}
      message={t('outdated.message')}
      action={{ label: t('outdated.action'), onPress: update.run }}
    />
  );
}

export function RegionCard({ download }: { download: RegionDownload }) {
  const { region, status } = download;
  const { t } = useTranslation(['offlineMaps', 'common']);
  const { language } = useFormatter();
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  // Null for a custom route that was deleted or belongs to another account.
  const route = useRouteById(region.routeId);
  const name = route?.name[language] ?? t('region.unknownRoute');
  const stages = route ? listRangeStages(route, region) : [];
  const isOutdated = useMemo(() => route && isRegionOutdated(region, route), [region, route]);
  const removal = status === 'ready' ? 'deletion' : 'cancellation';

  return (
    <Card>
      <Row gap="md">
        <RouteThumbnail routeId={region.routeId} size={56} />
        <Column gap="none" fill>
          <AppText variant="bodyStrong">{name}</AppText>
          {stages.length > 0 && (
            <AppText variant="caption" color="textMuted">
              {t('common:fromTo', { from: stages.at(0)?.startName, to: stages.at(-1)?.endName })}
            </AppText>
          )}
          <AppText variant="small" color="textMuted">
            {t('common:stageCount', { count: region.lastStageOrder - region.firstStageOrder + 1 })}
          </AppText>
        </Column>
        <IconButton
          tone="plain"
          icon={status === 'ready' ? 'trash-outline' : 'close-circle-outline'}
          label={t(`${removal}.label`, { name })}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {route && isOutdated ? (
        <OutdatedNotice region={region} route={route} />
      ) : (
        <>
          <RegionProgress download={download} />
          <RegionAction download={download} />
        </>
      )}
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`${removal}.title`)}
        message={t(`${removal}.message`)}
        confirmLabel={t(`${removal}.confirm`)}
        onConfirm={() => deleteRegion(runtime, region.id)}
      />
    </Card>
  );
}
