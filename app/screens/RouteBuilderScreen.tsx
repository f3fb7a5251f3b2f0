import { measureDraftKm } from '@vieira/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BuilderMap } from '../components/Builder/BuilderMap';
import { BuilderPanel } from '../components/Builder/BuilderPanel';
import { getDraftCamera } from '../components/Builder/draftLayers';
import { GpxImportStatus } from '../components/Builder/GpxImportStatus';
import { SaveRouteSheet } from '../components/Builder/SaveRouteSheet';
import { StageSheet } from '../components/Builder/StageSheet';
import { DraftLoadingScreen, IconButton, Screen, ScreenHeader } from '../components/Common';
import { openRouteEditor, type RouteEditor } from '../controllers/customRoutes/openRouteEditor';
import { useGpxImport } from '../hooks/builder/useGpxImport';
import { useRouteBuilder } from '../hooks/builder/useRouteBuilder';
import { useFormatter } from '../hooks/useFormatter';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useLoadedValue } from '../hooks/useLoadedValue';
import { useRuntime } from '../hooks/useRuntime';
import type { ScreenProps } from '../navigation/types';

function Builder({ editor, title }: { editor: RouteEditor; title: string }) {
  const { t } = useTranslation('builder');
  const { formatKm } = useFormatter();
  const builder = useRouteBuilder(editor);
  const { draft, stages } = builder;
  const { height: panelHeight, onLayout: onPanelLayout } = useLayoutSize();
  const [camera, setCamera] = useState(() => getDraftCamera(draft));
  const [openSheet, setOpenSheet] = useState<'stage' | 'save' | null>(null);
  const [stageEndIndex, setStageEndIndex] = useState(0);
  // Keys the sheets, so that each opening starts its form from the current draft.
  const [openingCount, setOpeningCount] = useState(0);

  const gpxImport = useGpxImport((imported) => {
    builder.editDraft(({ routeId, name }) => ({
      ...imported,
      routeId,
      name: imported.name || name,
    }));
    builder.setTool('split');
    setCamera(getDraftCamera(imported));
  });

  function showSheet(sheet: 'stage' | 'save'): void {
    setOpeningCount(openingCount + 1);
    setOpenSheet(sheet);
  }

  function editStage(endWaypointIndex: number): void {
    setStageEndIndex(endWaypointIndex);
    showSheet('stage');
  }

  const hasStages = stages.length > 0;
  const summary = t('summary', { count: stages.length, distance: formatKm(measureDraftKm(draft)) });
  return (
    <Screen
      header={
        <ScreenHeader
          dismissal="close"
          title={title}
          subtitle={hasStages ? summary : t('emptySubtitle')}
          actions={
            hasStages && (
              <IconButton
                icon="folder-open"
                label={t('gpx.import')}
                onPress={gpxImport.startImport}
              />
            )
          }
        />
      }
    >
      <BuilderMap
        builder={builder}
        camera={camera}
        bottomInset={panelHeight}
        onCameraChange={setCamera}
      />
      <BuilderPanel
        builder={builder}
        onLayout={onPanelLayout}
        onImport={gpxImport.startImport}
        onEditStage={editStage}
        onSave={() => showSheet('save')}
      />
      <GpxImportStatus gpxImport={gpxImport} />
      <StageSheet
        key={`stage-${openingCount}`}
        builder={builder}
        waypointIndex={stageEndIndex}
        isOpen={openSheet === 'stage'}
        onClose={() => setOpenSheet(null)}
      />
      <SaveRouteSheet
        key={`save-${openingCount}`}
        builder={builder}
        isOpen={openSheet === 'save'}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

export function RouteBuilderScreen({ route }: ScreenProps<'RouteBuilder'>) {
  const { t } = useTranslation('builder');
  const runtime = useRuntime();
  const routeId = route.params?.routeId;
  const editor = useLoadedValue(() => openRouteEditor(runtime, routeId));
  const title = t(routeId === undefined ? 'newTitle' : 'editTitle');
  return editor ? <Builder editor={editor} title={title} /> : <DraftLoadingScreen title={title} />;
}
