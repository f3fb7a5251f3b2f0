import { SCALLOP_PATH } from '@vieira/core';
import { range } from 'es-toolkit';

const WIDTH = 1200;
const HEIGHT = 900;

/** `hills` runs from the horizon to the foreground. */
const PALETTES = [
  { sky: ['#5d8fd0', '#ffe3b8'], hills: ['#a9b4cf', '#7f9cb0', '#5f8f6b', '#3d6f45'] },
  { sky: ['#3f8fdc', '#e3f3ff'], hills: ['#9db9d6', '#c9c071', '#e2b94f', '#c7962e'] },
  { sky: ['#4b3f86', '#ffab73'], hills: ['#c57f8e', '#8f5f88', '#5c4570', '#352c4d'] },
  { sky: ['#b7c9cf', '#f6f3e6'], hills: ['#c5d2cd', '#9cb8a8', '#6c9a76', '#42764e'] },
  { sky: ['#e9776b', '#ffe2a0'], hills: ['#eaa27f', '#cf7f62', '#9b5a48', '#5e3b37'] },
  { sky: ['#2f7fd1', '#cfeaff'], hills: ['#8fb0d4', '#78ab8c', '#7db655', '#4f9438'] },
] as const;

const TREE = `<g fill="#1f3328"><rect x="-5" y="-60" width="10" height="70"/>
  <circle cy="-100" r="48"/><circle cx="-38" cy="-72" r="34"/><circle cx="40" cy="-70" r="32"/></g>`;

/** Waymark, pilgrim, chapel, wayside cross and oak, each standing on the origin. */
const LANDMARKS = [
  `<path d="M-62 0L-44-270H44L62 0Z" fill="#d9d2c3"/><path d="M44-270L64-256L88-8L62 0Z" fill="#a59d8d"/>
   <rect x="-36" y="-248" width="72" height="72" fill="#17479e"/>
   <path d="${SCALLOP_PATH}" transform="translate(-30 -242) scale(.6)" fill="#ffd21f"/>
   <path d="M32-136H-6V-152L-36-126L-6-100V-116H32Z" fill="#f5bd0a"/>`,
  `<g transform="translate(-170 20)" stroke-linecap="round"><path d="M-14-110L-20-6M14-110L18-18M32-190L62-150" stroke="#2a2536" stroke-width="22"/>
   <path d="M66-250L74 0" stroke="#5b3d26" stroke-width="7"/><circle cy="-232" r="21" fill="#2a2536"/>
   <path d="M-42-236Q0-284 42-236Z" fill="#d8b36a"/><rect x="-38" y="-212" width="76" height="114" rx="24" fill="#d03f74"/>
   <path d="${SCALLOP_PATH}" transform="translate(-20 -172) scale(.4)" fill="#fff"/></g>`,
  `<path d="M-100 0V-150L-36-196V-280L0-312L36-280V-196L100-150V0Z" fill="#e6d8bd"/><path d="M100 0V-150L200-136V-14Z" fill="#b5a488"/>
   <path d="M36-196L150-182L210-134L100-150Z" fill="#a94f35"/><path d="M-28 0V-74A28 28 0 0 1 28-74V0ZM-14-224V-256A14 14 0 0 1 14-256V-224Z" fill="#46352c"/>
   <circle cy="-148" r="15" fill="#46352c"/>`,
  `<path d="M-90 0V-24H-62V-48H-30V-84H-12V-290H-54V-314H-12V-356H12V-314H54V-290H12V-84H30V-48H62V-24H90V0Z" fill="#e0d8c6" stroke="#8f8776" stroke-width="4"/>`,
  `<g transform="scale(2.8)">${TREE}</g>`,
];

/** Returns an SVG of hills, a path and a landmark. Each `sceneIndex` gives another picture. */
export function drawLandscape(sceneIndex: number): string {
  const { sky, hills } = PALETTES[sceneIndex % PALETTES.length] ?? PALETTES[0];
  const getRidgeY = (layer: number, x: number) =>
    400 +
    layer * 85 +
    Math.sin(x / (150 + layer * 60) + sceneIndex * 1.7 + layer * 2.3) * (52 - layer * 11) +
    Math.sin(x / (47 + layer * 40) + sceneIndex) * (13 - layer * 3);
  const hillShapes = hills.map((color, layer) => {
    const ridge = range(0, WIDTH + 1, 10).map((x) => `L${x} ${getRidgeY(layer, x)}`);
    return `<path d="M0 ${HEIGHT}${ridge.join('')}V${HEIGHT}Z" fill="${color}"/>`;
  });
  const trees = range(6).map((index) => {
    const x = (sceneIndex * 131 + index * 277) % WIDTH;
    const transform = `translate(${x} ${getRidgeY(2, x) + 4}) scale(${0.3 + (index % 3) * 0.14})`;
    return `<g opacity=".6" transform="${transform}">${TREE}</g>`;
  });
  const sunX = 280 + ((sceneIndex * 370) % 640);
  const pathEndY = getRidgeY(3, 520) + 1;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset=".5" stop-color="${sky[1]}"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="#fff" stop-opacity=".8"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="${sunX}" cy="280" r="240" fill="url(#glow)"/><circle cx="${sunX}" cy="280" r="52" fill="#fffbe8"/>
    <ellipse cx="${WIDTH - sunX}" cy="150" rx="300" ry="36" fill="url(#glow)"/>
    ${hillShapes.join('')}${trees.join('')}
    <path d="M250 900C380 780 640 760 508 ${pathEndY}H532C740 750 600 800 700 900Z" fill="#f0dcb4" opacity=".9"/>
    <g transform="translate(760 830)">${LANDMARKS[sceneIndex % LANDMARKS.length] ?? ''}</g>
  </svg>`;
}
