import { Path } from 'react-native-svg';

import { Strokes, Terrain } from '../parts/ground';
import { Houses } from '../parts/Houses';
import { Silhouettes } from '../parts/Silhouettes';
import { Sky, Sun } from '../parts/sky';

/** Cliffs, a sea arch and surf on the Cantabrian coast. */
export function NorteScene() {
  return (
    <>
      <Sky colors={['#13789c', '#52bdd0', '#e9f8e6']} />
      <Sun center={[140, 40]} radius={14} color="#fffde8" />
      <Silhouettes
        shape="cloud"
        color="#fff"
        opacity={0.7}
        at={[
          [58, 82, 1.6],
          [124, 82, 0.8],
          [232, 26, 0.8],
        ]}
      />
      <Silhouettes
        shape="bird"
        color="#0d5468"
        at={[
          [186, 44, 0.9],
          [202, 35, 0.6],
          [92, 34, 0.6],
        ]}
      />
      <Terrain edge="M0 82H360" colors={['#1a8ca0', '#0d5f7c']} />
      <Strokes d="M112 86h52M126 90h28M30 88h26" color="#d6f6f0" width={1.2} opacity={0.7} />
      <Terrain
        edge="M0 96q24 3 44-3q24 7 50 1q26 6 52 0q40 8 80 2H360"
        colors={['#10728c', '#0b5873']}
      />
      <Cliffs />
      <Silhouettes
        shape="cloud"
        color="#e9fbf6"
        at={[
          [270, 129, 0.6],
          [306, 144, 0.85],
          [350, 157, 1.1],
        ]}
      />
      <Strokes
        d="M244 131q16 4 34 2M262 146q26 7 54 2M296 160q30 7 62 1"
        color="#a5e6e2"
        width={1.5}
      />
      <Terrain
        edge="M0 132q34 8 62-4q34 20 74 10q34 24 78 16q30 22 68 14q36 16 78 6"
        colors={['#0a506b', '#083e58']}
      />
      <Strokes d="M244 167.5q18 4 38 .5q36 16 78 6" color="#6fcdd0" width={1.4} />
      <Terrain
        edge="M0 168q40 8 72-4q40 22 86 14q44 20 90 10q56 16 112 4"
        colors={['#073750', '#062c43']}
      />
    </>
  );
}

function Cliffs() {
  return (
    <>
      <Path d="M174 92l4-19l7-5l6 8l4 16Z" fill="#7ba5a6" />
      <Path d="M185 68l6 8l4 16h-10Z" fill="#4f8590" />
      <Path d="M204 97l6-16l2-17l14-7l134-8v60l-106-8q0-24-13-25t-15 21Z" fill="#d9c6a0" />
      <Path d="M222 62l-3 20l-3 15h10q2-21 15-21t13 25l30 6V58l-34 4l-9 8l-8-8Z" fill="#8f9a8e" />
      <Path d="M210 66q2-10 20-12q50-2 70-10t60-6v26l-110 1l-16-2Z" fill="#6dbb82" />
      <Strokes d="M170 93h28M201 97h29" color="#e9fbf6" width={2} />
      <Path d="M258 126l8-22l2-20l12-10h80v80l-58-14Z" fill="#ecd3a4" />
      <Path d="M284 80l-5 24l2 28l14 6l3-30l-3-26ZM314 84l-3 30l6 30l43 10V80Z" fill="#b5a488" />
      <Path d="M334 86l-4 24l7 18l-2 20l25 6V82Z" fill="#6f827f" />
      <Strokes d="M267 102l10 2M264 112l12 3M300 102l9 2M299 120l10 3" color="#b5a488" />
      <Path d="M266 86q2-13 22-17t72-13v36l-22-3l-12 3l-18-6l-16 2l-12-4Z" fill="#35946c" />
      <Path d="M360 76q-34 4-54-2t14-11t4-12h3q28 7 0 13t33 4Z" fill="#fbf0cc" />
      <Houses at={[[322, 48, 1]]} wallColor="#fffdf2" roofColor="#d2603f" />
      <Silhouettes shape="pilgrim" color="#083e58" at={[[312, 75, 0.75]]} />
      <Silhouettes
        shape="poplar"
        color="#23775e"
        at={[
          [344, 48, 0.65],
          [354, 50, 0.5],
        ]}
      />
    </>
  );
}
