import { useNavigation } from '@react-navigation/native';
import { listRangeStages, listStageBoxes, type Route, type StageRange } from '@vieira/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveRouteSelection } from '../../controllers/map/routeSelection';
import { findRefusalReason, queueRegion } from '../../controllers/offlineMaps/regions';
import { useOfflineRegions } from '../../hooks/offlineMaps/useDownloads';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentWalk } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { AppText, Column, ListRow, SegmentedControl, Sheet, type SheetControl } from '../Common';
import { DownloadActions } from './DownloadActions';
import { DownloadSummary } from './DownloadSummary';
import { RangeEndSheet } from './RangeEndSheet';

const SCOPES = ['wholeRoute', 'section'] as const;
const RANGE_ENDS = ['from', 'to'] as const;

interface DownloadMapsSheetProps extends SheetControl {
  route: Route;
}

function RouteDownloadSheet({ route, isOpen, onClose }: DownloadMapsSheetProps) {
  const { t } = useTranslation('offlineMaps');
  const { language } = useFormatter();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const currentWalk = useCurrentWalk();
  const regions = useOfflineRegions();
  const wholeRange: StageRange = { firstStageOrder: 1, lastStageOrder: route.stages.length };
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('wholeRoute');
  const [sectionRange, setSectionRange] = useState(wholeRange);
  const [editedEnd, setEditedEnd] = useState<(typeof RANGE_ENDS)[number] | null>(null);

  const isSection = scope === 'section';
  const stages = useMemo(
    () => (isSection ? listRangeStages(route, sectionRange) : route.stages),
    [route, isSection, sectionRange],
  );
  const boxes = useMemo(() => listStageBoxes(route, stages), [route, stages]);
  const refusalReason = useMemo(() => findRefusalReason(regions, boxes), [regions, boxes]);

  function openDownloads(): void {
    onClose();
    navigation.navigate('OfflineDownloads');
  }

  async function startDownload(options: { allowsMobileData: boolean }): Promise<void> {
    await queueRegion(runtime, route, { ...(isSection ? sectionRange : wholeRange), ...options });
    // The Map tab then opens on the route that works offline.
    if (!currentWalk) saveRouteSelection(runtime, { routeId: route.id, walkId: null });
    openDownloads();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && editedEnd === null}
        onClose={onClose}
        title={t('downloadMaps')}
        subtitle={route.name[language]}
      >
        {route.stages.length > 1 && (
          <SegmentedControl
            segments={SCOPES.map((value) => ({ value, label: t(`sheet.${value}`) }))}
            selectedValue={scope}
            onChange={setScope}
          />
        )}
        <DownloadSummary route={route} stages={stages} boxes={boxes} />
        {isSection ? (
          <Column gap="none">
            <ListRow
              icon="footsteps"
              title={t('sheet.from', { name: stages.at(0)?.startName })}
              onPress={() => setEditedEnd('from')}
            />
            <ListRow
              icon="flag"
              title={t('sheet.to', { name: stages.at(-1)?.endName })}
              onPress={() => setEditedEnd('to')}
            />
          </Column>
        ) : (
          <AppText variant="caption" color="textMuted">
            {t('sheet.explanation')}
          </AppText>
        )}
        <DownloadActions
          refusalReason={refusalReason}
          onDownload={startDownload}
          onOpenDownloads={openDownloads}
        />
      </Sheet>
      {RANGE_ENDS.map((rangeEnd) => (
        <RangeEndSheet
          key={rangeEnd}
          route={route}
          rangeEnd={rangeEnd}
          range={sectionRange}
          isOpen={isOpen && editedEnd === rangeEnd}
          onChange={setSectionRange}
          onClose={() => setEditedEnd(null)}
        />
      ))}
    </>
  );
}

/** The key resets the selected section when the route or its stage count changes. */
export function DownloadMapsSheet(props: DownloadMapsSheetProps) {
  return <RouteDownloadSheet key={`${props.route.id}/${props.route.stageCount}`} {...props} />;
}
