import { G, Path } from 'react-native-svg';

import { Strokes, Terrain, Trail } from '../parts/ground';
import { Houses } from '../parts/Houses';
import { Silhouettes } from '../parts/Silhouettes';
import { Sky, Sun } from '../parts/sky';

/** The cathedral of Santiago at sunrise. */
export function FrancesScene() {
  return (
    <>
      <Sky colors={['#b83f7d', '#f2789f', '#ffdca4']} />
      <Sun center={[196, 62]} radius={21} color="#fff1c9" />
      <Silhouettes
        shape="cloudStreak"
        color="#fff"
        opacity={0.3}
        at={[
          [84, 36, 1],
          [338, 22, 0.7],
          [150, -8, 0.8],
        ]}
      />
      <Silhouettes
        shape="bird"
        color="#86305f"
        at={[
          [136, 46, 0.8],
          [153, 35, 0.6],
        ]}
      />
      <Terrain
        edge="M0 66C30 56 48 72 78 70S130 88 170 84S240 70 280 72S330 54 360 62"
        colors={['#e58496', '#fbbba0']}
      />
      <Terrain
        edge="M0 88C50 74 90 92 140 93S220 86 270 92S330 84 360 82"
        colors={['#b94f7b', '#a8456f']}
      />
      <Cathedral />
      <Houses
        at={[
          [216, 112, 0.9],
          [338, 110, 1],
        ]}
        wallColor="#a8466f"
        roofColor="#5f2150"
      />
      <Terrain edge="M0 96C60 90 110 122 180 116S290 104 360 112" colors={['#86305f', '#682554']} />
      <Trail
        points={[
          [278, 109],
          [258, 118],
          [326, 136],
          [268, 168],
          [304, 208],
        ]}
        color="#f9d9b4"
      />
      <Terrain
        edge="M0 136C80 122 170 140 222 166S262 200 268 208H360"
        colors={['#541e49', '#3d1639']}
      />
      <Silhouettes
        shape="cypress"
        color="#471a41"
        at={[
          [338, 164, 1.3],
          [352, 170, 1],
          [232, 146, 0.7],
        ]}
      />
      <Silhouettes shape="pilgrim" color="#3d1639" at={[[291, 164, 1]]} />
      <Silhouettes
        shape="cypress"
        color="#541e49"
        at={[
          [22, 135, 0.7],
          [33, 134, 0.95],
          [44, 133, 0.6],
        ]}
      />
    </>
  );
}

function Cathedral() {
  return (
    <G transform="translate(278 110)">
      <Path d="M-52 4V-20l4-5h96l4 5V4Z" fill="#7a2b5b" />
      <Path d="M-14 2V-44h3q0-8 6-9v-6q3-1 4-5l1-6l1 6q1 4 4 5v6q6 1 6 9h3V2Z" fill="#9c3c6b" />
      {[-22, 22].map((x) => (
        <G key={x} transform={`translate(${x} 0)`}>
          <Path
            d="M-9 2V-44h-1.5v-3l1.5-8l1.5 8h1v-15H-8v-2l1.5-7l1.5 7h.8v-9q0-5 3-7L0-93l1.2 13q3 2 3 7v9H5l1.5-7L8-64v2H6.5v15h1L9-55l1.5 8v3H9V2Z"
            fill="#86305f"
          />
          <Path
            d="M-9 2V-44h3.5V2ZM-6.5-47v-15H-4v15ZM-4.2-64v-9q0-5 3-7q-1.5 6-1 16Z"
            fill="#c9628a"
          />
          <Path
            d="M-2-50v-7a2 2 0 0 1 4 0v7ZM-1-67v-4a1 1 0 0 1 2 0v4ZM-1-32v-5h2.5v5ZM-1-16v-5h2.5v5Z"
            fill="#ffe2a8"
          />
          <Strokes d="M-10-45h20M-7.5-63h15M-9-27h18" color="#5f2150" />
        </G>
      ))}
      <Path
        d="M-4 0v-10a4 4 0 0 1 8 0V0ZM-3.5-20v-11a3.5 3.5 0 0 1 7 0v11ZM-2-40v-6a2 2 0 0 1 4 0v6ZM-9.5-20v-8h2.5v8ZM7-20v-8h2.5v8Z"
        fill="#ffe2a8"
      />
      <Strokes d="M-46-15v3M-38-15v3M38-15v3M46-15v3" color="#f3a79c" width={2} />
    </G>
  );
}
