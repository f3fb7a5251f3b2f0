import { Circle, G, Path } from 'react-native-svg';

import { formatTransform, type Placement } from '../parts/canvas';
import { Strokes, Terrain, Trail } from '../parts/ground';
import { Silhouettes } from '../parts/Silhouettes';
import { Sky, Sun } from '../parts/sky';

/** Windmills above the ploughed fields of La Mancha. */
export function EsteScene() {
  return (
    <>
      <Sky colors={['#cf5430', '#f5924a', '#ffdf9f']} />
      <Sun center={[138, 66]} radius={25} color="#fff6d6" />
      <Silhouettes
        shape="cloud"
        color="#fff0d0"
        opacity={0.4}
        at={[
          [56, 40, 1],
          [212, 26, 0.7],
        ]}
      />
      <Terrain edge="M0 76h30l12-7h44l16 12l90 3l30-8h80l14-8h44" colors={['#e89a58', '#fbcf8c']} />
      <Terrain edge="M0 90C70 82 130 94 190 90S300 84 360 88" colors={['#cc7238', '#b85e2e']} />
      <Windmill at={[186, 97, 0.44]} sailAngle={10} />
      <Terrain edge="M0 96C80 92 150 96 210 98S310 104 360 98" colors={['#a34c26', '#8a3d22']} />
      <Windmill at={[232, 100, 0.7]} sailAngle={62} />
      <Windmill at={[302, 114, 1.2]} sailAngle={36} />
      <Terrain
        edge="M0 126C90 134 180 122 240 115S330 110 360 116"
        colors={['#7c351f', '#56241a']}
      />
      <Strokes
        d="M250 121Q130 140 0 146M254 127Q140 150 10 176M252 136Q170 164 90 206M250 150Q210 176 180 208"
        color="#431b14"
        width={3}
        opacity={0.5}
      />
      <Trail
        points={[
          [301, 112],
          [312, 124],
          [268, 142],
          [288, 176],
          [330, 208],
        ]}
        color="#fbdca4"
      />
      <Silhouettes
        shape="grass"
        color="#d98a44"
        at={[
          [336, 160, 1],
          [349, 168, 1.3],
          [326, 142, 0.6],
        ]}
      />
    </>
  );
}

function Windmill({ at, sailAngle }: { at: Placement; sailAngle: number }) {
  return (
    <G transform={formatTransform(at)}>
      <Path d="M-13 0l2-38h22l2 38Z" fill="#fff6e2" />
      <Path d="M5 0L4-38h7l2 38Z" fill="#e8b98c" />
      <Path d="M-13-37L0-52l13 15ZM-4 0v-9a3 3 0 0 1 6 0v9ZM-2.5-24h3v4h-3Z" fill="#602a1c" />
      <G transform={`translate(0 -41) rotate(${sailAngle})`}>
        {[0, 90, 180, 270].map((angle) => (
          <Path
            key={angle}
            d="M0 0H38V8H9V0M9 4H38M15 0V8M21 0V8M27 0V8M33 0V8"
            transform={`rotate(${angle})`}
            fill="#fff0d0"
            fillOpacity={0.4}
            stroke="#602a1c"
            strokeWidth={0.9}
          />
        ))}
        <Circle r={1.8} fill="#fbdca4" />
      </G>
    </G>
  );
}
