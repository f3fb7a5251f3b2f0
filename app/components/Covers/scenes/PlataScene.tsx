import { G, Path } from 'react-native-svg';

import { Strokes, Terrain, Trail } from '../parts/ground';
import { Silhouettes } from '../parts/Silhouettes';
import { Sky, Sun } from '../parts/sky';

/** The Roman arch of Cáparra among holm oaks. */
export function PlataScene() {
  return (
    <>
      <Sky colors={['#b97f22', '#efc252', '#fff4c8']} />
      <Sun center={[168, 42]} radius={20} color="#fffdea" />
      <Silhouettes
        shape="bird"
        color="#6b5a22"
        at={[
          [104, 36, 0.9],
          [86, 28, 0.6],
          [118, 22, 0.55],
        ]}
      />
      <Silhouettes
        shape="cloudStreak"
        color="#fff"
        opacity={0.3}
        at={[
          [320, 22, 0.9],
          [36, 52, 0.7],
        ]}
      />
      <Terrain edge="M0 74L50 64l34 8l40-4l60 12l60-8l56-10l60 8" colors={['#d8bc6c', '#f8e7ac']} />
      <Terrain edge="M0 86C80 78 140 90 210 87S310 82 360 86" colors={['#b0a048', '#8c8838']} />
      <Silhouettes
        shape="oak"
        color="#858236"
        at={[
          [128, 87, 0.45],
          [152, 88, 0.35],
          [22, 85, 0.4],
        ]}
      />
      <Terrain edge="M0 94C80 90 160 98 230 98S320 96 360 98" colors={['#666e2c', '#495522']} />
      <Trail
        points={[
          [272, 97],
          [274, 120],
          [288, 156],
          [300, 208],
        ]}
        color="#f3dc9c"
      />
      <Strokes
        d="M274 134h8M283 143h9M274 152h10M288 162h13M278 173h13M297 184h15M282 194h14"
        color="#cfb06a"
        width={1.6}
      />
      <RomanArch />
      <Silhouettes
        shape="oak"
        color="#45511f"
        at={[
          [202, 102, 1.1],
          [84, 96, 0.85],
        ]}
      />
      <Terrain
        edge="M0 150C60 160 130 140 190 148S258 184 264 208H360"
        colors={['#38441c', '#262f15']}
      />
      <Silhouettes shape="oak" color="#2c3718" at={[[346, 146, 1.7]]} />
      <Silhouettes
        shape="grass"
        color="#2c3718"
        at={[
          [336, 186, 1.1],
          [252, 152, 0.7],
        ]}
      />
      <Silhouettes
        shape="oak"
        color="#38441c"
        at={[
          [40, 155, 1.3],
          [164, 148, 0.8],
        ]}
      />
    </>
  );
}

function RomanArch() {
  return (
    <G transform="translate(272 114)">
      <Path d="M28 0l15-4v-52l-5-2v-6l-12-4ZM9-3v-27q0-13-13-15q19-3 19 15V0Z" fill="#8f5a2c" />
      <Path
        d="M-29 0v-60h5v-6l9-2l3-6l16-2l6 5l12 1l7 5V0H15v-30a15 15 0 0 0-30 0V0Z"
        fill="#d6964a"
      />
      <Path d="M33-1v-29q3-16 6-2v29Z" fill="#5c3a20" />
      <Strokes
        d="M-21-30a21 21 0 0 1 42 0M0-45v-6M-8-43l-3-5M8-43l3-5M-13-37l-6-3M13-37l6-3M-29-19h14M15-19h14M-22-19v9M22-28v9M-16-63h30M-4-63v-7M8-63v5"
        color="#a56a32"
        width={0.9}
      />
      <Path
        d="M-31-58h62v3h-62ZM-31-31h17v3h-17ZM14-31h17v3H14ZM-31-10h17v3h-17ZM14-10h17v3H14Z"
        fill="#f5c878"
      />
    </G>
  );
}
