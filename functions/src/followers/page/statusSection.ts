import {
  getDayNumber,
  getFormatter,
  getLastNewsAt,
  getPointAtKm,
  roundSharedKm,
  sumWalkedKm,
  type FollowStatus,
  type Language,
} from '@vieira/core';
import { attempt, clamp, isNotNil, range, sumBy } from 'es-toolkit';
import { html } from 'hono/html';
import type { Markup } from '../../web/page';
import type { WalkContent } from '../fetchWalkContent';
import type { FollowedWalk } from '../followedWalk';
import { FOLLOWER_STRINGS } from '../strings';
import { renderIcon, type IconName } from './icons';
import type { PageView } from './pageView';

const STATUS_PILLS: Record<FollowStatus, { icon: IconName; tone: string }> = {
  notStarted: { icon: 'calendar', tone: 'info' },
  walking: { icon: 'walk', tone: 'success' },
  paused: { icon: 'pause', tone: 'info' },
  arrived: { icon: 'moon', tone: 'success' },
  noNews: { icon: 'signal', tone: 'info' },
  finished: { icon: 'flag', tone: 'primary' },
};

const PROFILE = { width: 480, height: 64, sampleCount: 120, minRangeM: 300 };

export function formatPositionAge(language: Language, { walk, now }: FollowedWalk): string {
  const { formatAge, formatDate } = getFormatter(language);
  const strings = FOLLOWER_STRINGS[language];
  const lastNewsAt = getLastNewsAt(walk);
  if (walk.finishDate !== null) return formatDate(walk.finishDate);
  if (lastNewsAt === null) return strings.timeline.formatFromTo(walk.startName, walk.endName);
  return strings.formatUpdated(formatAge(lastNewsAt, now));
}

/** Formats in the walker's time zone, or in UTC if this runtime does not know that zone. */
function formatLastNewsTime(view: PageView, { walk, now }: WalkContent): string {
  const timestamp = getLastNewsAt(walk) ?? now;
  const formatInZone = (timeZone: string) => {
    // The Swedish date format is YYYY-MM-DD.
    const date = new Date(timestamp).toLocaleDateString('sv', { timeZone });
    return `${view.formatDate(date, 'short')}, ${view.formatTime(timestamp, timeZone)}`;
  };
  const [, text] = attempt(() => formatInZone(walk.timeZone));
  return text ?? `${formatInZone('UTC')} UTC`;
}

function renderNoNewsNotice(view: PageView, content: WalkContent): Markup {
  const { formatSince, note } = view.strings.noNews;
  return html`<div class="notice info">
    ${renderIcon('clock')}
    <p><strong>${formatSince(formatLastNewsTime(view, content))}</strong> ${note}</p>
  </div>`;
}

/** The walk's elevation profile, coloured up to `fraction`. Null if the line has no elevation. */
function renderProfile({ route, walk }: WalkContent, fraction: number): Markup | null {
  const { width, height, sampleCount, minRangeM } = PROFILE;
  const stepKm = (walk.endKm - walk.startKm) / sampleCount;
  const elevations = range(sampleCount + 1).map(
    (index) => getPointAtKm(route.line, walk.startKm + index * stepKm)[3],
  );
  if (!elevations.every(isNotNil)) return null;

  const lowestM = Math.min(...elevations);
  const rangeM = Math.max(Math.max(...elevations) - lowestM, minRangeM);
  const points = elevations.map((elevationM, index) => {
    const y = height * (0.8 - (0.75 * (elevationM - lowestM)) / rangeM);
    return `${(index * width) / sampleCount} ${y.toFixed(1)}`;
  });
  const outline = `M${points.join(' ')}`;
  const shape = html`<path class="area" d="${outline}V${height}H0z" /><path d="${outline}" />`;
  return html`<svg class="profile" viewBox="0 0 ${width} ${height}" aria-hidden="true">
    ${shape}
    <svg class="profile-walked" width="${Math.round(fraction * width)}">${shape}</svg>
  </svg>`;
}

function renderProgressCard(view: PageView, content: WalkContent): Markup {
  const { walk, stages, position, status } = content;
  const { totals } = view.strings;
  const lastDate = walk.openStage?.date ?? stages.at(-1)?.date;
  const dayCount = lastDate === undefined ? 0 : (getDayNumber(walk, lastDate) ?? 0);
  const lengthKm = roundSharedKm(walk.endKm) - roundSharedKm(walk.startKm);
  const remainingKm = Math.max(roundSharedKm(walk.endKm) - position.kmAlong, 0);
  const fraction = lengthKm > 0 ? clamp(1 - remainingKm / lengthKm, 0, 1) : 0;
  const ascentM = sumBy(stages, (stage) => stage.ascentM);
  const figures = [
    [totals.walked, view.formatKm(sumWalkedKm(walk, stages))],
    status === 'finished'
      ? [totals.climbed, view.formatMeters(ascentM)]
      : [totals.remaining, view.formatKm(Math.ceil(remainingKm), 0)],
    [dayCount === 1 ? totals.day : totals.days, view.formatNumber(dayCount)],
  ];

  return html`<div class="card">
    <dl class="figures">
      ${figures.map(
        ([label, value]) =>
          html`<div>
            <dt>${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
    <div>
      ${renderProfile(content, fraction)}
      <progress value="${fraction.toFixed(3)}" aria-label="${totals.progress}"></progress>
      <p class="endpoints"><span>${walk.startName}</span><span>${walk.endName}</span></p>
    </div>
  </div>`;
}

export function renderStatusSection(view: PageView, content: WalkContent): Markup {
  const { status, walkerName, position, route } = content;
  const { icon, tone } = STATUS_PILLS[status];
  const { statuses, offRoute } = view.strings;
  const isOffRoute = status === 'walking' && content.walk.progress?.isOffRoute === true;
  const { formatHeadline } = isOffRoute ? offRoute : statuses[status];
  return html`<section id="status" class="stack" data-live>
    <header class="headline">
      <span class="pill ${tone}">${renderIcon(icon)} ${statuses[status].label}</span>
      <h1>${formatHeadline(walkerName, position.villageName)}</h1>
      <p class="muted">
        ${route.name[view.language]} ·
        <span id="age">${formatPositionAge(view.language, content)}</span>
      </p>
    </header>
    ${isOffRoute && html`<p class="notice info">${offRoute.formatNote(position.villageName)}</p>`}
    ${status === 'noNews' && renderNoNewsNotice(view, content)} ${renderProgressCard(view, content)}
  </section>`;
}
