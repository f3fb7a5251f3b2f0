import { DARK_COLORS, GRADIENTS, LIGHT_COLORS } from '@vieira/core';
import { kebabCase } from 'es-toolkit';

/** Declares `{ textMuted }` as `--text-muted`. */
export function declareCssVariables(values: Record<string, string>): string {
  return Object.entries(values)
    .map(([name, value]) => `--${kebabCase(name)}: ${value};`)
    .join(' ');
}

export function createBaseCss(basePath: string): string {
  return `
@font-face { font-family: Figtree; font-weight: 400; font-display: swap; src: url(${basePath}/fonts/figtree-regular.ttf); }
@font-face { font-family: Figtree; font-weight: 700; font-display: swap; src: url(${basePath}/fonts/figtree-bold.ttf); }
:root {
  color-scheme: light dark;
  ${declareCssVariables(LIGHT_COLORS)}
  --gradient: linear-gradient(135deg, ${GRADIENTS.primary.join(', ')});
  --card-shadow: 0 2px 8px rgb(23 20 28 / 6%);
  --floating-shadow: 0 3px 12px rgb(23 20 28 / 20%);
}
@media (prefers-color-scheme: dark) { :root { ${declareCssVariables(DARK_COLORS)} } }

* { box-sizing: border-box; }
[hidden] { display: none !important; }
body {
  margin: 0; background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.45 Figtree, system-ui, sans-serif; -webkit-text-size-adjust: 100%;
}
h1, h2, h3, p { margin: 0; }
h1 { font-size: 1.75rem; line-height: 1.18; letter-spacing: -0.02em; text-wrap: balance; }
h2 { font-size: 1.125rem; line-height: 1.3; }
h3 { font-size: 1rem; line-height: 1.3; }
a { color: var(--primary-text); }
:focus-visible { outline: 2px solid var(--primary-text); outline-offset: 2px; }

.column { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; max-width: 720px; margin: 0 auto; padding: 24px 16px 0; }
.card {
  display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; padding: 16px;
  border-radius: 16px; background: var(--surface); box-shadow: var(--card-shadow);
}
.muted, .caption { color: var(--text-muted); }
.caption { font-size: 0.875rem; }
.button {
  display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 52px; padding: 4px 16px;
  border: 0; border-radius: 14px; background: var(--primary); color: var(--on-primary);
  font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer;
}
.button.tonal { background: var(--primary-tint); color: var(--primary-text); }
.button:hover { filter: brightness(0.96); }
.button:active, .button:disabled { opacity: 0.7; }

.brand { display: inline-flex; align-items: center; gap: 8px; color: var(--text); font-size: 1.125rem; font-weight: 700; }
.brand svg { width: 32px; height: 32px; padding: 6px; border-radius: 10px; background: var(--gradient); fill: var(--on-primary); }
.page-footer { display: grid; justify-items: center; gap: 8px; padding: 32px 0 24px; text-align: center; }
.languages { display: flex; flex-wrap: wrap; justify-content: center; }
.languages a { padding: 12px 10px; border-radius: 22px; color: var(--text-muted); font-size: 0.875rem; text-decoration: none; }
.languages a[aria-current="true"] { background: var(--primary-tint); color: var(--primary-text); font-weight: 700; }
`;
}
