import { G, Path } from 'react-native-svg';

import { Strokes, Terrain, Trail } from '../parts/ground';
import { Silhouettes } from '../parts/Silhouettes';
import { Sky, Sun } from '../parts/sky';

const ARCADE_PATH = `M47 0V-16H-47V0h1${'h2v-8a3.5 3.5 0 0 1 7 0v8'.repeat(10)}Z`;

/** The octagonal church of Eunate below the Pyrenees. */
export function AragonesScene() {
  return (
    <>
      <Sky colors={['#4d56b0', '#97a2e6', '#ffdfe4']} />
      <Sun center={[232, 32]} radius={12} color="#fff8f0" />
      <Silhouettes
        shape="cloudStreak"
        color="#fff"
        opacity={0.35}
        at={[
          [104, 22, 0.8],
          [310, -4, 0.8],
        ]}
      />
      <SnowPeaks />
      <Terrain edge="M0 86C50 78 110 96 180 94S300 88 360 82" colors={['#565fa6', '#4a559a']} />
      <Terrain
        edge="M0 108C70 102 130 124 200 117S310 108 360 116"
        colors={['#384482', '#2a356c']}
      />
      <Church />
      <Trail
        points={[
          [284, 118],
          [258, 128],
          [280, 146],
          [326, 166],
          [296, 208],
        ]}
        color="#e2e0f8"
      />
      <Terrain
        edge="M0 132l46 14l30-4l58 24l44 2l50 18l28 22H360"
        colors={['#222b5c', '#181f46']}
      />
      <Silhouettes
        shape="pine"
        color="#1c2450"
        at={[
          [338, 146, 0.9],
          [353, 150, 1.5],
          [214, 120, 0.7],
        ]}
      />
      <Silhouettes shape="pilgrim" color="#181f46" at={[[306, 172, 1]]} />
      <Silhouettes
        shape="pine"
        color="#222b5c"
        at={[
          [22, 142, 1],
          [40, 147, 0.75],
          [140, 168, 0.8],
          [157, 169, 1.1],
        ]}
      />
    </>
  );
}

function SnowPeaks() {
  return (
    <>
      <Terrain
        edge="M0 70L54 32L98 64L160 16L222 68L250 52L276 64L326 22L360 52"
        colors={['#8088d0', '#bdb6e4']}
      />
      <Path
        d="M54 32L28 50l14-2l4 8l9-7l10 7l3-6l13 2ZM160 16L122 45l17-4l3 11l14-10l12 13l7-11l24 5ZM326 22L298 46l14-4l5 9l10-8l12 9l3-8l12 3Z"
        fill="#fff8fa"
      />
      <Path
        d="M54 32l-2 14l10 16l-4 30h70L98 64ZM160 16l-4 20l12 20l-6 42h92L222 68ZM326 22l-3 18l10 18l-4 34h31V52Z"
        fill="#4d56b0"
        fillOpacity={0.26}
      />
    </>
  );
}

function Church() {
  return (
    <G transform="translate(284 118)">
      <Path d="M-7-50v-19l7-7l7 7v19ZM-30-2v-37l17-3h26l17 3v37Z" fill="#eebd92" />
      <Path d="M-30-2v-37l17-3v40Z" fill="#ffdfb6" />
      <Path d="M30-2v-37l-17-3v40Z" fill="#bd8a7c" />
      <Path d="M-34-38L0-57l34 19l-20-3h-28Z" fill="#6e4462" />
      <Strokes d="M-3-65v4M3-65v4M0-33v7M-21-31v5M21-31v5" color="#4a3358" width={3} />
      <Path d="M-46-15h92V0h-92Z" fill="#4a3358" />
      <Path d={ARCADE_PATH} fill="#f8d2a8" />
    </G>
  );
}
