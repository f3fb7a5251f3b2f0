import { SCALLOP_PATH } from '@vieira/core';
import { escape } from 'es-toolkit';

const INK_COLORS = ['#24479c', '#b3263a', '#1f6b4a', '#5b3391', '#2b2b33'];

/** Scallop, church and cross of Saint James, each centred on the origin. */
const EMBLEMS = [
  `<path d="${SCALLOP_PATH}" transform="translate(-100 -100) scale(2)"/>`,
  `<path fill-rule="evenodd" d="M-80 84V-40L-58-92L-36-40V-8L0-44L36-8V-40L58-92L80-40V84H20V48A20 20 0 0 0-20 48V84ZM-65-30V-2H-51V-30ZM51-30V-2H65V-30ZM0-12A11 11 0 1 0 .1-12Z"/>`,
  `<path d="M0-112Q34-82 11-68V-34H48Q52-62 88-22Q52 18 48-10H13L11 60L0 116L-11 60L-13-10H-48Q-52 18-88-22Q-52-62-48-34H-11V-68Q-34-82 0-112Z"/>`,
];

const BORDERS = [
  '<circle r="240" stroke-width="12"/><circle r="224" stroke-width="3"/>',
  '<path d="M-100-240H100L240-100V100L100 240H-100L-240 100V-100Z" stroke-width="12"/>',
  '<circle r="230" stroke-width="7"/><circle r="246" stroke-width="14" stroke-dasharray="0 24.15" stroke-linecap="round"/>',
  '<rect x="-232" y="-232" width="464" height="464" rx="130" stroke-width="12"/>',
];

/** Positions each letter separately, because sharp's SVG renderer has no `textPath`. */
function drawArcText(text: string, side: 'top' | 'bottom'): string {
  const letters = Array.from(text.toUpperCase());
  const stepDegrees = Math.min(13, (side === 'top' ? 180 : 150) / letters.length);
  const fontSize = Math.min(46, stepDegrees * 4);
  const [direction, baselineY] = side === 'top' ? [1, -166] : [-1, 194];
  return letters
    .map((letter, index) => {
      const angle = direction * (index - (letters.length - 1) / 2) * stepDegrees;
      return `<text y="${baselineY}" font-size="${fontSize}" transform="rotate(${angle})">${escape(letter)}</text>`;
    })
    .join('');
}

/** Returns an SVG of an ink stamp on paper. Each `designIndex` gives another design. */
export function drawStamp(place: string, designIndex: number): string {
  const selectOption = (options: string[]) => options[designIndex % options.length] ?? '';
  const inkColor = selectOption(INK_COLORS);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="-300 -300 600 600">
    <filter id="ink">
      <feTurbulence type="fractalNoise" baseFrequency=".09" numOctaves="2" seed="${designIndex}"/>
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 0 0 -3 2.6"/>
      <feComposite in="SourceGraphic" operator="in"/>
    </filter>
    <radialGradient id="paper" r=".75"><stop offset=".4" stop-color="#fffdf6"/><stop offset="1" stop-color="#f3ead3"/></radialGradient>
    <rect x="-300" y="-300" width="600" height="600" fill="url(#paper)"/>
    <g filter="url(#ink)" opacity=".9" fill="${inkColor}" transform="rotate(${((designIndex * 13) % 25) - 12})"
      font-family="serif" font-weight="bold" text-anchor="middle">
      <g fill="none" stroke="${inkColor}">${selectOption(BORDERS)}<circle r="144" stroke-width="5"/></g>
      ${selectOption(EMBLEMS)}${drawArcText(place, 'top')}${drawArcText('Camino de Santiago', 'bottom')}
    </g>
  </svg>`;
}
