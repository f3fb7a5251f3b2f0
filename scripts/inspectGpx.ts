/** Usage: npm run --silent inspect-gpx -- FILE.gpx */
import { importGpx, measureDraftKm } from '@vieira/core';
import { round } from 'es-toolkit';
import { runGpxCommand } from './runGpxCommand';

void runGpxCommand((bytes) => {
  const draft = importGpx(bytes);
  return {
    name: draft.name || null,
    stageCount: draft.waypoints.filter(({ isStageEnd }) => isStageEnd).length,
    distanceKm: round(measureDraftKm(draft), 3),
  };
});
