import { G, Path } from 'react-native-svg';

import { Strokes, Terrain, Trail } from '../parts/ground';
import { Silhouettes } from '../parts/Silhouettes';
import { Sky, Sun } from '../parts/sky';

/** A hórreo, the raised granary of the north-west, in misty mountains. */
export function PrimitivoScene() {
  return (
    <>
      <Sky colors={['#2f8088', '#86c8bc', '#f6f8d8']} />
      <Sun center={[188, 44]} radius={18} color="#fffbe0" />
      <Silhouettes
        shape="bird"
        color="#2c6c5e"
        at={[
          [232, 28, 0.8],
          [248, 20, 0.55],
        ]}
      />
      <Terrain
        edge="M0 62L38 40q8-4 16 1l30 17l36-22q7-4 14 1l44 27l30-13q7-3 14 1l34 16l62-38q7-4 14 1l28 17"
        colors={['#7fb8ac', '#eef6dc']}
      />
      <Silhouettes
        shape="cloudStreak"
        color="#fff"
        opacity={0.45}
        at={[
          [92, 66, 1],
          [338, 58, 0.8],
          [120, -4, 0.8],
        ]}
      />
      <Terrain
        edge="M0 78C30 58 56 72 90 80S150 66 186 78S290 92 360 66"
        colors={['#4f9886', '#9ccbb0']}
      />
      <Silhouettes
        shape="pine"
        color="#347764"
        at={[
          [22, 94, 0.7],
          [36, 94, 0.9],
          [50, 95, 0.6],
          [196, 100, 0.6],
          [209, 101, 0.8],
        ]}
      />
      <Terrain edge="M0 92C60 86 130 98 190 97S300 102 360 92" colors={['#347764', '#2c6c5e']} />
      <Terrain
        edge="M0 126C90 138 170 122 220 114S320 108 360 118"
        colors={['#235c50', '#1b4c43']}
      />
      <Granary />
      <Trail
        points={[
          [286, 114],
          [322, 124],
          [252, 144],
          [318, 174],
          [286, 208],
        ]}
        color="#e6edc4"
      />
      <Terrain
        edge="M0 146C70 132 150 150 200 172S244 200 250 208H360"
        colors={['#16413b', '#0f302d']}
      />
      <Silhouettes
        shape="pine"
        color="#0f302d"
        at={[
          [348, 176, 1.9],
          [329, 156, 1.1],
        ]}
      />
      <Silhouettes
        shape="pine"
        color="#16413b"
        at={[
          [12, 147, 1.2],
          [32, 144, 0.9],
          [48, 143, 0.65],
          [150, 157, 0.7],
          [166, 162, 1],
        ]}
      />
    </>
  );
}

function Granary() {
  return (
    <G transform="translate(274 113)">
      {[-29, -9, 11, 31].map((x) => (
        <Path key={x} d={`M${x - 3.5} 0l1.5-12h-4q6-5 12 0h-4l1.5 12Z`} fill="#d5d8b8" />
      ))}
      <Path d="M-33-18v-26l13-13l13 13v26Z" fill="#f1ecce" />
      <Path d="M-7-44h42v26H-7ZM-25-19v-19h10v19Z" fill="#7a4a36" />
      <Strokes d={`M-7-41${'m4.2 0v22v-22'.repeat(9)}`} color="#452c26" />
      <Path d="M-37-19h76v4h-76ZM12-43h4v24h-4ZM32-43h4v24h-4Z" fill="#c2c7a6" />
      <Path d="M-20-58h48l14 17H-6Z" fill="#c9623f" />
      <Strokes d="M-37-41l17-17L-6-41h48M-14-52h46M-9-46.5h46" color="#96432f" width={1.3} />
      <Strokes d="M-20-59v-12M-24-67h8M27-59v-5" color="#235c50" width={2} />
    </G>
  );
}
