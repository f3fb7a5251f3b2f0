import { getDayNumber, type Walk } from '@vieira/core';
import { compact } from 'es-toolkit';
import { html } from 'hono/html';
import type { Markup } from '../../web/page';
import type { TimelineDay, WalkContent } from '../fetchWalkContent';
import type { SharedPlace, SharedStage } from '../sharedRecords';
import { renderIcon, type IconName } from './icons';
import type { PageView } from './pageView';
import { renderPhotoLink } from './photos';

function getDayIcon({ openStageKm, stages }: TimelineDay): IconName {
  if (openStageKm !== null) return 'walk';
  return stages.length > 0 ? 'moon' : 'calendar';
}

function renderStage(view: PageView, stage: SharedStage): Markup {
  const { timeline } = view.strings;
  return html`<div class="stage">
    <p><strong>${timeline.formatFromTo(stage.startName, stage.endName)}</strong></p>
    <ul class="facts">
      <li>${renderIcon('walk')} ${view.formatKm(stage.km)}</li>
      <li>${renderIcon('clock')} ${view.formatDuration(stage.durationMs)}</li>
      <li>${renderIcon('ascent')} ${view.formatMeters(stage.ascentM)}</li>
    </ul>
    <p class="overnight">
      ${renderIcon('shelter')}
      <span><small>${timeline.overnightStop}</small> ${stage.overnightPlace}</span>
    </p>
  </div>`;
}

function renderPhotos(view: PageView, { date, photos, photoCount }: TimelineDay): Markup {
  // The first cell is wider than a thumbnail.
  const links = photos.map((photo, index) =>
    renderPhotoLink(view, photo, index === 0 ? 'image' : 'thumbnail'),
  );
  const galleryLink = html`<a class="gallery-link" href="${view.createUrl(`/days/${date}`)}">
    <span>${view.strings.photos.formatShowAll(photoCount)}</span>
  </a>`;
  return html`<div class="mosaic mosaic-${photos.length}">
    ${links} ${photoCount > photos.length && galleryLink}
  </div>`;
}

function renderPlace({ type, name }: SharedPlace): Markup {
  return html`<li class="pill info">${renderIcon(type)} ${name}</li>`;
}

function renderDay(view: PageView, walk: Walk, day: TimelineDay): Markup {
  const { timeline } = view.strings;
  const { date, stages, openStageKm, photos, places } = day;
  const dayNumber = getDayNumber(walk, date);
  const titleParts = [
    dayNumber === null ? timeline.beforeStart : timeline.formatDay(dayNumber),
    openStageKm === null ? stages.at(-1)?.endName : timeline.openStage,
  ];
  const subtitleParts = [
    view.formatDate(date, 'long'),
    openStageKm !== null && timeline.formatSoFar(view.formatKm(openStageKm)),
  ];

  return html`<article id="day-${date}" class="card day">
    <header class="heading-row">
      <span class="tile">${renderIcon(getDayIcon(day))}</span>
      <div>
        <h3>${compact(titleParts).join(' · ')}</h3>
        <p class="caption">${compact(subtitleParts).join(' · ')}</p>
      </div>
    </header>
    ${photos.length > 0 && renderPhotos(view, day)}
    ${stages.map((stage) => renderStage(view, stage))}
    ${
      places.length > 0 &&
      html`<ul class="places" aria-label="${timeline.places}">
        ${places.map(renderPlace)}
      </ul>`
    }
  </article>`;
}

export function renderTimelineSection(view: PageView, content: WalkContent): Markup {
  const { walk, days, hasEarlierDays, status } = content;
  const { timeline } = view.strings;
  const renderPageLink = (label: string, before?: string) =>
    html`<a class="button tonal" href="${view.createUrl('', { before })}#days">${label}</a>`;
  const emptyState = html`<div class="card empty">
    <span class="illustration">${renderIcon('walk')}</span>
    <p class="muted">${status === 'finished' ? timeline.emptyFinished : timeline.empty}</p>
  </div>`;

  return html`<section id="days" class="stack" data-live>
    <h2>${timeline.title}</h2>
    ${view.query.before && renderPageLink(timeline.latest)} ${days.length === 0 && emptyState}
    ${days.map((day) => renderDay(view, walk, day))}
    ${hasEarlierDays && renderPageLink(timeline.earlier, days.at(-1)?.date)}
  </section>`;
}
