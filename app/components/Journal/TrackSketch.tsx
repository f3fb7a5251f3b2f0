import { projectSketch, type Coordinates } from '@vieira/core';
import { line } from 'd3-shape';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

const BOX = { width: 320, height: 104, margin: 16 };
const formatLine = line().digits(1);

interface TrackSketchProps {
  segments: readonly Coordinates[][];
  color: string;
  casingColor: string;
}

/** Fills its parent with the shape of a track: a ring at the start and a dot at the end. */
export const TrackSketch = memo(function TrackSketch(props: TrackSketchProps) {
  const { segments, color, casingColor } = props;
  const lines = projectSketch(segments, BOX);
  const start = lines.at(0)?.at(0);
  const end = lines.at(-1)?.at(-1);
  if (!start || !end) return null;

  const path = lines.map((points) => formatLine(points)).join('');
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${BOX.width} ${BOX.height}`}
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={path} stroke={casingColor} strokeWidth={7} />
        <Path d={path} stroke={color} strokeWidth={3.5} />
      </G>
      <Circle
        cx={start[0]}
        cy={start[1]}
        r={4.5}
        fill={casingColor}
        stroke={color}
        strokeWidth={3}
      />
      <Circle cx={end[0]} cy={end[1]} r={7} fill={color} stroke={casingColor} strokeWidth={2.5} />
    </Svg>
  );
});
