import { decodeTrack, downsampleSegments, splitTrackSegments, type StageLog } from '@vieira/core';
import { memoizePerOwner } from '../../stores/memoizePerOwner';

const OUTLINE_POINT_COUNT = 150;

/** Returns a stage's lines with few points. Each stage log is decoded once. */
export const getTrackOutline = memoizePerOwner(({ track }: StageLog) => {
  const lines = splitTrackSegments(decodeTrack(track)).filter((segment) => segment.length > 1);
  return downsampleSegments(lines, OUTLINE_POINT_COUNT);
});
