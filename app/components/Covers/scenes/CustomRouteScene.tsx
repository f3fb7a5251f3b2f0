import { SCALLOP_PATH } from '@vieira/core';
import { G, Path } from 'react-native-svg';

import { Strokes, Terrain, Trail } from '../parts/ground';
import { Silhouettes } from '../parts/Silhouettes';
import { Sky, Sun } from '../parts/sky';

/** A waymarker beside a moonlit trail. */
export function CustomRouteScene() {
  return (
    <>
      <Sky colors={['#0c1636', '#1a3562', '#5aa0a8']} />
      <Sun center={[226, 38]} radius={13} color="#f4f8e4" />
      <Silhouettes
        shape="star"
        color="#ffeeb8"
        at={[
          [52, 26, 0.8],
          [128, 18, 1],
          [172, 44, 0.6],
          [300, 20, 0.9],
          [196, -8, 0.7],
        ]}
      />
      <Strokes
        d="M20 44h.1M84 12h.1M98 42h.1M154 28h.1M186 12h.1M272 10h.1M284 42h.1M338 32h.1M30 4h.1M110-10h.1M262-14h.1M332-4h.1"
        color="#fff"
        width={1.4}
        opacity={0.8}
      />
      <Terrain
        edge="M0 70C30 50 56 54 90 68S140 56 176 66S230 84 270 72S330 50 360 58"
        colors={['#35688a', '#5c9aa6']}
      />
      <Terrain
        edge="M0 86C50 74 100 96 160 90S230 84 270 88S330 86 360 80"
        colors={['#224a6c', '#173654']}
      />
      <Silhouettes
        shape="pine"
        color="#173654"
        at={[
          [186, 94, 0.6],
          [198, 94, 0.8],
          [348, 98, 0.9],
        ]}
      />
      <Trail
        points={[
          [246, 86],
          [228, 92],
          [290, 108],
          [244, 140],
          [284, 208],
        ]}
        color="#b9dcd4"
      />
      <Terrain
        edge="M0 126C70 112 150 134 196 160S232 198 238 208H312Q292 170 296 152Q326 138 360 144"
        colors={['#112842', '#0b1b30']}
      />
      <Waymarker />
      <Silhouettes
        shape="grass"
        color="#0b1b30"
        at={[
          [302, 160, 1.1],
          [342, 158, 1.4],
        ]}
      />
      <Silhouettes
        shape="pine"
        color="#112842"
        at={[
          [18, 125, 1.3],
          [40, 124, 0.9],
        ]}
      />
    </>
  );
}

function Waymarker() {
  return (
    <G transform="translate(316 154)">
      <Path d="M14-80l9 4l6 74l-10 2Z" fill="#7f9cac" />
      <Path d="M-20 0l4-78q15-6 31-2L20 0Z" fill="#dde6df" />
      <Path d="M-12-71h24v24h-24Z" fill="#1c56b0" />
      <Path d={SCALLOP_PATH} transform="translate(-10 -69) scale(0.2)" fill="#ffd23f" />
      <Path d="M-12-31l10-8v5h13v6H-2v5Z" fill="#e8a90c" />
    </G>
  );
}
