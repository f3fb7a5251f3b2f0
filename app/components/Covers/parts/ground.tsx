import { area, curveBasis } from 'd3-shape';
import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { CANVAS, type Point } from './canvas';

interface TerrainProps {
  /** Path data of the upper edge, from the left side of the canvas to the right. */
  edge: string;
  colors: readonly [top: string, bottom: string];
}

/** A layer of land or water, filled from `edge` to the bottom of the canvas. */
export function Terrain({ edge, colors }: TerrainProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors[0]} />
          <Stop offset={0.5} stopColor={colors[1]} />
        </LinearGradient>
      </Defs>
      <Path d={`${edge}V${CANVAS.bottom}H0Z`} fill={`url(#${gradientId})`} />
    </>
  );
}

const TRAIL_START_HALF_WIDTH = 2;
const TRAIL_WIDENING_RATE = 0.24;

interface TrailProps {
  /** Control points of the centre line, from the farthest to the nearest. */
  points: readonly [Point, ...Point[]];
  color: string;
}

/** A winding trail that widens towards the viewer. */
export function Trail({ points, color }: TrailProps) {
  const [, startY] = points[0];
  const getHalfWidth = (y: number) => TRAIL_START_HALF_WIDTH + (y - startY) * TRAIL_WIDENING_RATE;
  const buildOutline = area<Point>()
    .x0(([x, y]) => x - getHalfWidth(y))
    .x1(([x, y]) => x + getHalfWidth(y))
    .y(([, y]) => y)
    .curve(curveBasis);
  return <Path d={buildOutline(points) ?? ''} fill={color} />;
}

interface StrokesProps {
  d: string;
  color: string;
  width?: number;
  opacity?: number;
}

/** Round-capped lines: ripples, furrows and masonry joints. */
export function Strokes({ d, color, width = 1, opacity = 1 }: StrokesProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
