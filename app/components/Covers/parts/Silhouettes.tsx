import { G, Path } from 'react-native-svg';

import { formatTransform, type Placement } from './canvas';

const SHAPES = {
  bird: 'M0 0Q-3-4-8-3Q-3-6 0-2Q3-7 8-5Q3-4.5 0 0Z',
  cloud: 'M-32 0a5 5 0 0 1 7-5a8 8 0 0 1 12-5a11 11 0 0 1 21-1a7 7 0 0 1 11 5a8 8 0 0 1 12 6Z',
  cloudStreak:
    'M-38 0a2.5 2.5 0 0 1 0-5h24a2 2 0 0 0 0-4h-4a2.5 2.5 0 0 1 0-5h52a2.5 2.5 0 0 1 0 5H14a2 2 0 0 0 0 4h6a2.5 2.5 0 0 1 0 5Z',
  cypress: 'M-1 1V-3C-8-6-5-24 0-38C5-24 8-6 1-3V1Z',
  grass: 'M-3 0Q-4-7-9-11Q-3-9-1-3Q-2-11-3-16Q1-11 1-3Q3-10 8-13Q4-7 3 0Z',
  oak: 'M-2.5 1Q-1-5-5-10H-14a5 5 0 0 1-2-9a7 7 0 0 1 9-6a9 9 0 0 1 14 0a7 7 0 0 1 9 6a5 5 0 0 1-2 9H6Q1-6 2.5 1ZM-2-10L0-7L2.5-10Z',
  pilgrim:
    'M-5 0l3-7v-3h-2.5q-1.5 0-1.3-2l.8-5q.3-1.5 2-1.5h2.3l-.3-2.5h-2l2-1.2q2-3 4 0l2 1.2h-2q0 2-1.2 2.6l1.7 3.9l2.8 .7l.6-8.2h.9L6.2 0h-.9l.9-12.3l-3.9-.7v3l1.7 4.5l.4 5.5h-2l-.6-5l-1.3-2L-3 0Z',
  pine: 'M-1 1V-4H-10L-4-13H-7.5L-2.5-22H-5L0-34L5-22H2.5L7.5-13H4L10-4H1V1Z',
  poplar: 'M-1 1V-7C-13-8-9-31 0-32C9-31 13-8 1-7V1Z',
  star: 'M0-4Q.5-.5 4 0Q.5.5 0 4Q-.5.5-4 0Q-.5-.5 0-4Z',
};

interface SilhouettesProps {
  shape: keyof typeof SHAPES;
  at: readonly Placement[];
  color: string;
  opacity?: number;
}

/** Draws one single-colour copy of `shape` for each placement in `at`. */
export function Silhouettes({ shape, at, color, opacity = 1 }: SilhouettesProps) {
  return (
    <G fill={color} fillOpacity={opacity}>
      {at.map(formatTransform).map((transform) => (
        <Path key={transform} d={SHAPES[shape]} transform={transform} />
      ))}
    </G>
  );
}
