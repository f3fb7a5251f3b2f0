/** Windows in which the map sits beside the panel instead of above it. */
export const SPLIT_LAYOUT_QUERY = '(min-width: 800px) and (min-aspect-ratio: 13/10)';

export const PAGE_CSS = `
ul, dl, dd, figure { margin: 0; padding: 0; list-style: none; }
[id] { scroll-margin-top: 16px; }
.icon { flex: none; width: 1.25em; height: 1.25em; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.icon-heart, .icon-moon { fill: currentColor; }
.primary, .tile, .round-button { background: var(--primary-tint); color: var(--primary-text); }
.info { background: var(--info-tint); color: var(--info); }
.success { background: var(--success-tint); color: var(--success); }
.warning { background: var(--warning-tint); color: var(--warning); }
.danger { background: var(--danger-tint); color: var(--danger); }
.pill { display: inline-flex; align-items: center; gap: 6px; padding: 4px 12px 4px 10px; border-radius: 16px; font-size: 0.8125rem; font-weight: 700; }
.notice { display: flex; gap: 10px; padding: 12px 14px; border-radius: 12px; font-size: 0.9375rem; outline: 0; }
.notice .icon { margin-top: 1px; }
.notice strong { display: block; }
.tile, .round-button { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 12px; font-size: 1.0625rem; }
.round-button { padding: 0; border: 0; border-radius: 50%; cursor: pointer; }
.heading-row { display: flex; align-items: center; gap: 12px; }
.illustration {
  display: grid; place-items: center; width: 88px; height: 88px; margin: 24px; border-radius: 50%;
  background: var(--gradient); box-shadow: 0 0 0 24px var(--primary-tint); color: var(--on-primary); font-size: 2rem;
}
.notice-page, .empty { display: grid; place-content: center; justify-items: center; gap: 16px; padding: 24px; text-align: center; }
.notice-page { max-width: 420px; min-height: 78vh; margin: 0 auto; }

.stack, .panel { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 12px; }
.panel { position: relative; margin-top: -24px; padding: 20px max(16px, 50% - 300px) 0; border-radius: 24px 24px 0 0; background: var(--background); }
.headline { display: grid; justify-items: start; gap: 4px; }
.headline h1 { margin-top: 4px; }
#age { display: inline-block; }
.privacy { text-wrap: balance; margin-top: 16px; text-align: center; }
.privacy .icon { width: 1em; vertical-align: -0.28em; }

.figures { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 4px 12px; padding-right: 6%; }
.figures div { display: flex; flex-direction: column-reverse; }
.figures dd { font-size: 1.375rem; font-weight: 700; line-height: 1.25; letter-spacing: -0.02em; }
.figures div:first-child dd { color: var(--primary-text); }
.figures dt, .endpoints { color: var(--text-muted); font-size: 0.8125rem; }
.profile { display: block; width: 100%; margin-bottom: 4px; color: var(--text-muted); fill: none; stroke-width: 1.5; stroke-linejoin: round; stroke-opacity: 0.45; }
.profile path { stroke: currentColor; }
.profile .area { fill: currentColor; fill-opacity: 0.1; stroke: none; }
.profile-walked { color: var(--primary); stroke-width: 2.5; stroke-opacity: 1; }
.profile-walked .area { fill-opacity: 0.18; }
progress { display: block; overflow: hidden; width: 100%; height: 8px; border: 0; border-radius: 4px; appearance: none; background: var(--border); }
progress::-webkit-progress-bar { background: none; }
progress::-webkit-progress-value { border-radius: 4px; background: var(--gradient); }
progress::-moz-progress-bar { border-radius: 4px; background: var(--gradient); }
.endpoints { display: flex; justify-content: space-between; gap: 16px; margin-top: 6px; }
.endpoints :last-child { text-align: right; }

.field { display: grid; grid-template-columns: minmax(0, 1fr) auto; gap: 4px; font-size: 0.875rem; }
.field label { font-weight: 700; }
.field :is(input, textarea, p) { grid-column: 1 / -1; }
.field :is(input, textarea) {
  width: 100%; padding: 11px 14px; border: 1px solid var(--border); border-radius: 12px;
  background: var(--background); color: inherit; font: inherit; font-size: 1rem;
}
.field textarea { min-height: 92px; max-height: 50vh; field-sizing: content; resize: vertical; }
.field :focus-visible { outline-offset: -1px; }
.field :is(input, textarea)[aria-invalid="true"] { border-color: var(--danger); }
.field-error, #counter.exceeded { color: var(--danger); font-weight: 700; }
.field-error:empty { display: none; }
#counter { color: var(--text-muted); font-variant-numeric: tabular-nums; }
@media (scripting: none) { #counter { display: none; } }

#days > h2 { margin-top: 12px; font-size: 1.375rem; letter-spacing: -0.01em; }
.day { position: relative; }
.day + .day::before { content: ""; position: absolute; top: -12px; left: 36px; width: 4px; height: 12px; background: var(--primary); opacity: 0.35; }
.stage { display: grid; gap: 4px; }
.facts, .places { display: flex; flex-wrap: wrap; gap: 6px; }
.facts { column-gap: 16px; color: var(--text-muted); font-size: 0.875rem; }
.facts li { display: flex; align-items: center; gap: 4px; }
.overnight { display: flex; align-items: center; gap: 12px; margin-top: 8px; padding: 8px 12px; border-radius: 12px; background: var(--background); line-height: 1.3; }
.overnight .icon { color: var(--primary-text); }
.overnight small { display: block; color: var(--text-muted); font-size: 0.75rem; }

.photo { position: relative; overflow: hidden; background: var(--border); outline-offset: -3px; cursor: zoom-in; }
.photo img { position: absolute; width: 100%; height: 100%; object-fit: cover; transition: opacity 0.2s; }
.photo:is(:hover, :focus-visible) img { opacity: 0.8; }
.mosaic { position: relative; display: grid; gap: 4px; overflow: hidden; aspect-ratio: 3 / 2; border-radius: 12px; }
.mosaic-2 { grid-template-columns: 1fr 1fr; aspect-ratio: 2; }
.mosaic-3 { grid-template-columns: 2fr 1fr; }
.mosaic-3 .photo:first-child { grid-row: span 2; }
.mosaic-4 { grid-template: 2fr 1fr / repeat(3, 1fr); aspect-ratio: 6 / 5; }
.mosaic-4 .photo:first-child { grid-column: span 3; }
.gallery-link { position: absolute; top: 0; right: 0; padding: 8px; text-decoration: none; outline-offset: -4px; }
.gallery-link span { display: block; padding: 6px 12px; border-radius: 16px; background: var(--surface); color: var(--text); font-size: 0.8125rem; font-weight: 700; }
.gallery-page { max-width: 1080px; }
.gallery { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(30%, 220px), 1fr)); gap: 6px; }
.gallery .photo { aspect-ratio: 1; border-radius: 12px; }

html:has(#viewer[open]) { overflow: hidden; }
#viewer { width: 100%; max-width: none; height: 100%; max-height: none; padding: 0; border: 0; background: #0c0b0e; }
#viewer :is(figure, img) { display: block; width: 100%; height: 100%; object-fit: contain; }
#viewer button { position: absolute; bottom: 24px; background: #38333f; color: #fff; }
#viewer [data-close] { top: 16px; right: 16px; }
#viewer [data-step="-1"] { right: calc(50% + 8px); }
#viewer [data-step="1"] { left: calc(50% + 8px); }

@media ${SPLIT_LAYOUT_QUERY} {
  .walk { display: grid; grid-template-columns: clamp(400px, 38%, 560px) minmax(0, 1fr); }
  .panel { gap: 16px; margin: 0; padding: 36px 28px 0; border-radius: 0; }
  .headline { margin-bottom: 8px; }
  .headline h1 { font-size: 2.25rem; line-height: 1.12; }
  .figures dd { font-size: 1.625rem; }
}
`;
