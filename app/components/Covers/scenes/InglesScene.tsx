import { G, Path } from 'react-native-svg';

import { Strokes, Terrain } from '../parts/ground';
import { Houses } from '../parts/Houses';
import { Silhouettes } from '../parts/Silhouettes';
import { Sky, Sun } from '../parts/sky';

/** A sailing boat entering the estuary of Ferrol at dawn. */
export function InglesScene() {
  return (
    <>
      <Sky colors={['#4a6c96', '#a3b2cf', '#ffcdb0']} />
      <Sun center={[226, 66]} radius={16} color="#fff3dc" />
      <Silhouettes
        shape="cloudStreak"
        color="#ffe6d8"
        opacity={0.55}
        at={[
          [130, 34, 1.1],
          [334, 40, 0.7],
          [250, -6, 0.8],
        ]}
      />
      <Silhouettes
        shape="bird"
        color="#34506f"
        at={[
          [196, 34, 0.8],
          [213, 25, 0.55],
        ]}
      />
      <Terrain
        edge="M0 56C50 42 100 60 150 68S200 84 236 82S310 58 360 62"
        colors={['#909fc0', '#dcbdba']}
      />
      <Terrain edge="M0 90H360" colors={['#527398', '#2d4c70']} />
      <Path
        d="M0 70C50 56 100 72 140 82S186 90 204 95Q100 104 0 102ZM360 74C330 74 316 88 290 93q36 4 70 3Z"
        fill="#3c587c"
      />
      <Houses
        at={[
          [96, 78, 0.7],
          [116, 84, 0.8],
          [88, 92, 0.9],
          [140, 91, 0.8],
          [162, 93, 0.6],
          [344, 90, 0.7],
        ]}
        wallColor="#ffeadb"
        roofColor="#c9625a"
      />
      <Strokes d="M210 93h34M218 97h20" color="#ffdcc0" width={1.5} opacity={0.8} />
      <SailingBoat />
      <Strokes
        d="M262 139h44M270 145h34M266 151h22M280 157h16M324 128h24M330 110h14"
        color="#ffdcc0"
        width={1.6}
        opacity={0.45}
      />
      <Terrain
        edge="M0 118C60 108 110 134 160 146S220 178 280 182S340 174 360 168"
        colors={['#223a58', '#172a44']}
      />
      <Terrain
        edge="M0 160C70 146 140 176 200 190S320 198 360 192"
        colors={['#15263e', '#101e33']}
      />
      <Silhouettes
        shape="grass"
        color="#172a44"
        at={[
          [332, 182, 1.7],
          [350, 176, 2.1],
          [240, 180, 1.1],
        ]}
      />
    </>
  );
}

function SailingBoat() {
  return (
    <G transform="translate(282 130)">
      <Path d="M-32 0h62l-8 6h-46Z" fill="#223a58" fillOpacity={0.6} />
      <Path d="M2-98Q30-62 36-19H2Z" fill="#fff6ea" />
      <Path d="M2-98Q14-58 10-19H2Z" fill="#efd5cc" />
      <Path d="M-2-88Q-34-56-40-16Q-20-23-4-19Q-10-54-2-88Z" fill="#e8695c" />
      <Strokes d="M0-10V-106M0-17H37" color="#172a44" width={1.6} />
      <Path d="M1-107l13 3l-13 4Z" fill="#e8695c" />
      <Path d="M-42-13Q0-8 37-12L31 0H-29Q-38-5-42-13Z" fill="#172a44" />
      <Strokes d="M-37-9Q0-5 34-8M-36 1h26M4 1h34" color="#fff6ea" width={1.2} />
    </G>
  );
}
