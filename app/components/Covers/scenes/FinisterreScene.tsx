import { G, Path } from 'react-native-svg';

import { Strokes, Terrain, Trail } from '../parts/ground';
import { Houses } from '../parts/Houses';
import { Silhouettes } from '../parts/Silhouettes';
import { Sky, Sun } from '../parts/sky';

/** The lighthouse of Cape Finisterre at sunset. */
export function FinisterreScene() {
  return (
    <>
      <Sky colors={['#2c2668', '#7656a6', '#ffac7c']} />
      <Sun center={[190, 78]} radius={20} color="#ffe3ad" />
      <Silhouettes
        shape="star"
        color="#fff"
        opacity={0.8}
        at={[
          [40, 14, 0.5],
          [112, -6, 0.7],
          [330, 14, 0.6],
          [244, 4, 0.4],
        ]}
      />
      <Silhouettes
        shape="cloudStreak"
        color="#ffc4ac"
        opacity={0.4}
        at={[
          [84, 58, 1.1],
          [338, 54, 0.7],
        ]}
      />
      <Terrain edge="M0 82H360" colors={['#7c60a8', '#3c3680']} />
      <Strokes d="M164 85h52M172 90h36M180 95h20" color="#ffe3ad" width={1.8} />
      <Strokes
        d="M40 90h30M96 94h22M176 101h26M184 107h12M60 108h34M126 116h26"
        color="#c08cb4"
        opacity={0.3}
        width={1.4}
      />
      <Houses at={[[306, 96, 1.5]]} wallColor="#f6d2c4" roofColor="#46357a" />
      <Lighthouse />
      <Terrain
        edge="M0 164L150 152l30-12l14-16l20-5l12-14l22-4l10-5q56-4 102 8"
        colors={['#37306b', '#282358']}
      />
      <Path d="M248 101l-22 4l-12 14l-20 5l-14 16l22-9l18-4l12-15Z" fill="#65498c" />
      <Trail
        points={[
          [280, 97],
          [268, 108],
          [336, 126],
          [272, 160],
          [314, 208],
        ]}
        color="#efc9a4"
      />
      <Terrain
        edge="M0 136l34-6l30 8l44-2l50 18l44 6l40 22l24 26H360"
        colors={['#1e1b45', '#161436']}
      />
      <Silhouettes
        shape="grass"
        color="#161436"
        at={[
          [342, 172, 1.3],
          [254, 146, 0.8],
        ]}
      />
    </>
  );
}

function Lighthouse() {
  return (
    <G transform="translate(280 97)">
      <Path d="M0-59L-280-102v70Z" fill="#ffe3ad" fillOpacity={0.1} />
      <Path d="M0-59L-280-82v30Z" fill="#ffe3ad" fillOpacity={0.12} />
      <Path d="M-11 0l4-52H7l4 52Z" fill="#ffe9d6" />
      <Path d="M3 0L2-52h5l4 52Z" fill="#c5a0bc" />
      <Path d="M-5-65H5v12H-5Z" fill="#ffe08a" />
      <Path
        d="M-8-64q2-7 7-8l1-6l1 6q5 1 7 8ZM-11-54h22l-3 4H-8ZM-3-42h3v6h-3ZM-3-27h3v6h-3ZM-4 0v-8a2.5 2.5 0 0 1 5 0v8Z"
        fill="#2c2660"
      />
      <Strokes d="M-5-64v10M5-64v10M-10-54v-4h20v4" color="#2c2660" width={0.8} />
    </G>
  );
}
