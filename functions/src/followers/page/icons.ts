import { html } from 'hono/html';
import type { Markup } from '../../web/page';

/** Outlines on a grid of 24 by 24. */
export const ICON_PATHS = {
  ascent: 'M3 19l6.5-12 4 7 2.5-4 5 9z',
  back: 'M15 5l-7 7 7 7',
  calendar: 'M4 6h16v14H4zM4 11h16M8 3v4M16 3v4',
  check: 'M5 12.5l4.5 4.5L19 7',
  clock: 'M12 3a9 9 0 100 18 9 9 0 000-18zM12 7.5V12l3 2',
  close: 'M6 6l12 12M18 6L6 18',
  flag: 'M5 21V4c5-2.5 9 2.5 14 0v10c-5 2.5-9-2.5-14 0',
  food: 'M5 3v5a3 3 0 006 0V3M8 3v18M19 21V3c-3 2-4 6-4 10h4',
  forward: 'M9 5l7 7-7 7',
  heart: 'M12 20C6 16 3 12.5 3 8.8a4.8 4.8 0 019-2.3 4.8 4.8 0 019 2.3c0 3.7-3 7.2-9 11.2z',
  lock: 'M5 11h14v10H5zM8 11V7a4 4 0 018 0v4M12 15v2',
  moon: 'M20 14.5A8.5 8.5 0 119.5 4 8 8 0 0020 14.5z',
  other: 'M12 3l2.7 6 6.3.6-4.8 4.3 1.4 6.4L12 17l-5.6 3.3 1.4-6.4L3 9.6 9.3 9z',
  pause: 'M8.5 5v14M15.5 5v14',
  shelter: 'M4 11l8-7 8 7v9H4zM10 20v-5h4v5',
  signal: 'M5 19v-2M10 19v-6M15 19V9M20 19V5',
  walk: 'M13.5 2.5a1.3 1.3 0 100 2.6 1.3 1.3 0 000-2.6zM7 13l1-3.5 4.5-1.5 2 3.5 3 1.5M12.5 8L11 14l3.5 3 .5 4.5M11 14l-1 4-2.5 3.5',
  water: 'M12 3c4 4.5 6.5 8 6.5 11.5a6.5 6.5 0 01-13 0C5.5 11 8 7.5 12 3z',
};

export type IconName = keyof typeof ICON_PATHS;

export function renderIcon(name: IconName): Markup {
  return html`<svg class="icon icon-${name}" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}
