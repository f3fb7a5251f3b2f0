import {
  addDraftWaypoint,
  getRefusalReason,
  listDraftStages,
  MAX_CUSTOM_STAGE_COUNT,
  MAX_DRAFT_WAYPOINT_COUNT,
  moveDraftWaypoint,
  ROUTE_DRAFT_REFUSAL_REASONS,
  splitDraftStage,
  type Coordinates,
  type DefaultRouteNames,
  type RouteDraft,
} from '@vieira/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { RouteEditor } from '../../controllers/customRoutes/openRouteEditor';
import { showFailure } from '../../controllers/runtime/toasts';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';

/** What a tap on the map does while no waypoint is selected. */
export const BUILDER_TOOLS = ['draw', 'split'] as const;

const LIMITS = {
  maxWaypointCount: MAX_DRAFT_WAYPOINT_COUNT,
  maxStageCount: MAX_CUSTOM_STAGE_COUNT,
};

/** The draft with the builder's tool and selection. */
export function useRouteBuilder(editor: RouteEditor) {
  const { t } = useTranslation('builder');
  const runtime = useRuntime();
  const showToast = useToast();
  const { draft, history } = useStore(editor.store);
  const [chosenTool, setTool] = useState<(typeof BUILDER_TOOLS)[number]>('draw');
  const [selectedIndex, selectWaypoint] = useState<number | null>(null);
  const defaultNames = useMemo<DefaultRouteNames>(
    () => ({
      routeName: t('defaults.route'),
      startName: t('defaults.start'),
      getStageEndName: (order) => t('defaults.stop', { order }),
    }),
    [t],
  );
  const stages = useMemo(() => listDraftStages(draft, defaultNames), [draft, defaultNames]);
  const tool = stages.length > 0 ? chosenTool : 'draw';

  function reportFailure(error: unknown): void {
    const reason = getRefusalReason(error, ROUTE_DRAFT_REFUSAL_REASONS);
    if (reason) showToast(t(`refusal.${reason}`, LIMITS), 'danger');
    else showFailure(runtime, error);
  }

  function editDraft(edit: (current: RouteDraft) => RouteDraft): void {
    selectWaypoint(null);
    try {
      editor.editDraft(edit);
    } catch (error) {
      reportFailure(error);
    }
  }

  function undoEdit(): void {
    selectWaypoint(null);
    editor.undoEdit();
  }

  function handleMapPress(position: Coordinates): void {
    editDraft((current) => {
      if (selectedIndex !== null) return moveDraftWaypoint(current, selectedIndex, position);
      return tool === 'draw'
        ? addDraftWaypoint(current, position)
        : splitDraftStage(current, position);
    });
  }

  return {
    editor,
    draft,
    stages,
    defaultNames,
    tool,
    selectedIndex,
    canUndo: history.length > 0,
    setTool,
    selectWaypoint,
    editDraft,
    undoEdit,
    handleMapPress,
    reportFailure,
  };
}

export type RouteBuilder = ReturnType<typeof useRouteBuilder>;
