import { G, Path } from 'react-native-svg';

import { Strokes, Terrain, Trail } from '../parts/ground';
import { Houses } from '../parts/Houses';
import { Silhouettes } from '../parts/Silhouettes';
import { Sky, Sun } from '../parts/sky';

/** The chapel of Saint-Michel d'Aiguilhe on its rock needle, among extinct volcanoes. */
export function LePuyScene() {
  return (
    <>
      <Sky colors={['#b8454e', '#f0867a', '#ffe6c8']} />
      <Sun center={[252, 50]} radius={28} color="#fff3dc" />
      <Silhouettes
        shape="cloud"
        color="#fff"
        opacity={0.35}
        at={[
          [112, 36, 1],
          [340, 44, 0.7],
        ]}
      />
      <Silhouettes
        shape="bird"
        color="#74303a"
        at={[
          [186, 36, 0.8],
          [202, 26, 0.55],
        ]}
      />
      <Terrain
        edge="M0 78Q26 74 44 56q10 3 20 0Q90 82 124 76q16-4 28-14q9 3 18 0q30 24 80 20t76-18q10 2 18 0l16 10"
        colors={['#d9847e', '#fbc8ac']}
      />
      <Terrain
        edge="M0 88C40 76 80 92 130 90S200 88 250 96S330 84 360 88"
        colors={['#a84e54', '#9a454e']}
      />
      <RockChapel />
      <Terrain
        edge="M0 110C70 100 140 130 210 130S320 124 360 120"
        colors={['#74303a', '#5c2531']}
      />
      <Houses
        at={[
          [318, 128, 0.9],
          [340, 130, 1.1],
          [256, 134, 0.9],
          [302, 138, 1.1],
        ]}
        wallColor="#fbd9bc"
        roofColor="#c2453a"
      />
      <Trail
        points={[
          [278, 130],
          [270, 144],
          [318, 160],
          [286, 184],
          [290, 208],
        ]}
        color="#f6cdb0"
      />
      <Terrain
        edge="M0 172C50 150 100 150 150 166S230 176 256 208H360"
        colors={['#4a1d2a', '#361521']}
      />
      <Silhouettes
        shape="poplar"
        color="#3e1825"
        at={[
          [346, 184, 1.4],
          [228, 140, 0.75],
        ]}
      />
      <Silhouettes
        shape="poplar"
        color="#4a1d2a"
        at={[
          [34, 162, 1.1],
          [52, 158, 0.8],
          [166, 172, 0.9],
        ]}
      />
    </>
  );
}

function RockChapel() {
  return (
    <G transform="translate(278 56)">
      <Path d="M-40 78l10-24l2-20l7-14l2-20h38l4 18l7 14l2 22l12 24Z" fill="#7e3a44" />
      <Path d="M-40 78l10-24l2-20l7-14l2-20h12l-4 24l-6 12l1 20l-8 22Z" fill="#b05e58" />
      <Path d="M11 0h8l4 18l7 14l2 22l12 24H20l-3-26l2-18l-6-12Z" fill="#5c2836" />
      <Strokes d="M0 74l14-12L-8 50l20-13L-5 25L8 13L2 2" color="#eeb094" width={1.3} />
      <Path d="M-17 0v-13H3v-19h10V0Z" fill="#c9765e" />
      <Path d="M9-32h4V0H9ZM-21-2h42v4h-42Z" fill="#8e4546" />
      <Path
        d="M-20-12l8-8H3v8ZM1.5-31L8-46l6.5 15ZM5-23v-5h3v5ZM5-14v-5h3v5ZM-9-2v-5a2 2 0 0 1 4 0v5Z"
        fill="#5c2836"
      />
    </G>
  );
}
