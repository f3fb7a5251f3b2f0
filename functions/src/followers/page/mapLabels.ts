import { truncateText } from '@vieira/core';
import { clamp, minBy } from 'es-toolkit';
import { MAP_HEIGHT, MAP_WIDTH, type MapPoint } from './mapViewport';

/** In marker units, which CSS scales to about one pixel. */
const CHARACTER_WIDTH = 6.6;
const LABEL_HEIGHT = 16;
const LABEL_OFFSET = 21;
const MARKER_SIZE = 12;
const EDGE_MARGIN = 6;
/** Two labels on points closer than this would be ambiguous. */
const MIN_POINT_SPACING = 44;
const MAX_LABEL_LENGTH = 28;

export interface LabelRequest {
  text: string;
  point: MapPoint;
}

interface PositionedLabel extends LabelRequest {
  /** From `point` to the centre of the text, in marker units. */
  offset: MapPoint;
}

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) * 2 < first.width + second.width &&
    Math.abs(first.y - second.y) * 2 < first.height + second.height
  );
}

/** Returns the boxes above, below, right and left of `point` that fit the view box's width. */
function listCandidateBoxes(text: string, [x, y]: MapPoint, scale: number): Box[] {
  const width = (text.length * CHARACTER_WIDTH + 2 * EDGE_MARGIN) * scale;
  const clampX = (value: number) => clamp(value, width / 2, MAP_WIDTH - width / 2);
  const sideOffset = width / 2 + MARKER_SIZE * scale;
  return [
    { x: clampX(x), y: y - LABEL_OFFSET * scale },
    { x: clampX(x), y: y + LABEL_OFFSET * scale },
    { x: x + sideOffset, y },
    { x: x - sideOffset, y },
  ]
    .filter((center) => center.x === clampX(center.x))
    .map((center) => ({ ...center, width, height: LABEL_HEIGHT * scale }));
}

/**
 * Puts each label, in order of priority, where it covers the fewest `linePoints`, for markers drawn
 * at `scale`. A label is dropped if it repeats another or is within `MIN_POINT_SPACING` of one, or
 * if every position overlaps a label or a marker. The first label may overlap markers.
 */
export function layOutLabels(
  requests: readonly LabelRequest[],
  scale: number,
  linePoints: readonly MapPoint[] = [],
): PositionedLabel[] {
  const countCoveredPoints = (box: Box) =>
    linePoints.filter(([x, y]) => isOverlapping(box, { x, y, width: 0, height: 0 })).length;
  const markerSize = MARKER_SIZE * scale;
  const occupiedBoxes: Box[] = requests.map(({ point: [x, y] }) => ({
    x,
    y,
    width: markerSize,
    height: markerSize,
  }));
  const labels: PositionedLabel[] = [];

  for (const request of requests) {
    const text = truncateText(request.text, MAX_LABEL_LENGTH);
    const [pointX, pointY] = request.point;
    const isVisible = pointX >= 0 && pointX <= MAP_WIDTH && pointY >= 0 && pointY <= MAP_HEIGHT;
    const isRedundant = labels.some(
      ({ text: otherText, point: [otherX, otherY] }) =>
        otherText === text ||
        Math.hypot(otherX - pointX, otherY - pointY) < MIN_POINT_SPACING * scale,
    );
    if (!isVisible || isRedundant) continue;

    const freeBoxes = listCandidateBoxes(text, request.point, scale).filter(
      (candidate) =>
        labels.length === 0 || !occupiedBoxes.some((other) => isOverlapping(candidate, other)),
    );
    const box = minBy(freeBoxes, countCoveredPoints);
    if (!box) continue;
    occupiedBoxes.push(box);
    labels.push({
      text,
      point: request.point,
      offset: [Math.round((box.x - pointX) / scale), Math.round((box.y - pointY) / scale)],
    });
  }
  return labels;
}
