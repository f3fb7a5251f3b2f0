import { G, Path } from 'react-native-svg';

import { Strokes, Terrain } from '../parts/ground';
import { Houses } from '../parts/Houses';
import { Silhouettes } from '../parts/Silhouettes';
import { Sky, Sun } from '../parts/sky';

const ARCH_COUNT = 9;
const BRIDGE_PATH = `M360 0V-26Q230-31 90-22V0${'h7v-7a11.5 12 0 0 1 23 0v7'.repeat(ARCH_COUNT)}Z`;
const SPILLWAYS_PATH = `M93.5-14${'m30 0v-4v4'.repeat(ARCH_COUNT - 1)}`;

/** The bridge and church of Ponte de Lima, in azulejo blue. */
export function PortuguesScene() {
  return (
    <>
      <Sky colors={['#3466c4', '#79aeee', '#fdeed2']} />
      <Sun center={[222, 36]} radius={14} color="#fffbe6" />
      <Silhouettes
        shape="cloud"
        color="#fff"
        opacity={0.7}
        at={[
          [132, 38, 1],
          [268, 28, 0.55],
          [40, 20, 0.7],
        ]}
      />
      <Terrain
        edge="M0 58C40 40 70 62 120 60S170 46 210 58S300 40 360 50"
        colors={['#8fb0e6', '#d5e0f2']}
      />
      <Terrain edge="M0 72C60 60 110 76 170 70S290 60 360 66" colors={['#6590d6', '#4a78c4']} />
      <Terrain edge="M0 95H360" colors={['#3868b8', '#2c58a8']} />
      <Church />
      <Houses
        at={[
          [266, 73, 0.9],
          [246, 73, 0.7],
        ]}
        wallColor="#fffaf0"
        roofColor="#d9694a"
      />
      <G transform="translate(0 98)">
        <Path d={BRIDGE_PATH} fill="#173777" fillOpacity={0.45} transform="scale(1 -0.9)" />
        <Path d={BRIDGE_PATH} fill="#a98f88" transform="translate(3 0)" />
        <Path d={BRIDGE_PATH} fill="#f2d7ac" />
        <Strokes d={SPILLWAYS_PATH} color="#a98f88" width={2.4} />
        <Strokes d="M90-22Q230-31 360-26" color="#fff4dc" width={2} />
      </G>
      <Strokes
        d="M256 104h12M286 108h14M318 104h10M262 130h34M304 130h10M326 138h24M244 140h16M282 160h40M268 166h22"
        color="#a9c9f5"
        width={1.3}
        opacity={0.6}
      />
      <Path d="M278 146q20 6 44-2q-4 11-14 11h-18q-8 0-12-9Z" fill="#f2d7ac" />
      <Strokes d="M278 146q20 6 44-2M298 143l13 15" color="#d9694a" width={1.6} />
      <Terrain
        edge="M0 78C50 70 96 72 122 92S170 132 204 146S220 180 280 184S340 172 360 170"
        colors={['#224688', '#162f66']}
      />
      <Silhouettes
        shape="poplar"
        color="#224688"
        at={[
          [84, 82, 1.1],
          [102, 84, 0.8],
          [26, 78, 0.9],
        ]}
      />
      <Terrain
        edge="M0 140C80 128 150 160 210 184S320 196 360 190"
        colors={['#142a5e', '#0f2049']}
      />
      <Silhouettes
        shape="grass"
        color="#0f2049"
        at={[
          [338, 196, 2.2],
          [354, 194, 1.6],
          [252, 198, 1.5],
        ]}
      />
    </>
  );
}

function Church() {
  return (
    <G transform="translate(304 74)">
      <Path d="M-8 0V-36H8v20h30V0Z" fill="#fffaf0" />
      <Path d="M4-36h4V0H4Z" fill="#cdd6ec" />
      <Path d="M8-24h25l8 9H8Z" fill="#d9694a" />
      <Path
        d="M-10-35v-2h3q-2-7 6-12l1-8l1 8q8 5 6 12h3v2ZM-4-23v-6a2.5 2.5 0 0 1 5 0v6ZM15-6v-5h3v5ZM27-6v-5h3v5ZM-9-19H9v1.5H-9Z"
        fill="#2c58a8"
      />
    </G>
  );
}
