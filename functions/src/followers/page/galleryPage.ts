import { getDayNumber } from '@vieira/core';
import { html } from 'hono/html';
import type { WebContext } from '../../web/createWebApp';
import { renderFooter, respondWithPage } from '../../web/page';
import type { FollowedWalk } from '../followedWalk';
import type { SharedPhoto } from '../sharedRecords';
import { BROWSER_SCRIPT } from './browserScript';
import { renderIcon } from './icons';
import { PAGE_CSS } from './pageCss';
import { createPageView } from './pageView';
import { renderPhotoLink, renderPhotoViewer } from './photos';

interface Gallery {
  date: string;
  photos: SharedPhoto[];
  nextId: string | undefined;
}

export function respondWithGalleryPage(
  context: WebContext,
  { token, walk }: FollowedWalk,
  { date, photos, nextId }: Gallery,
): Promise<Response> {
  const view = createPageView(context, token);
  const { strings, createUrl } = view;
  const dayNumber = getDayNumber(walk, date);
  const title = strings.photos.title;
  const nextUrl = createUrl(`/days/${date}`, { from: nextId });

  const body = html`<main class="column gallery-page">
      <header class="heading-row">
        <a
          class="round-button"
          href="${createUrl('')}#day-${date}"
          aria-label="${strings.photos.back}"
          >${renderIcon('back')}</a
        >
        <div>
          <h1>${dayNumber !== null && `${strings.timeline.formatDay(dayNumber)} · `}${title}</h1>
          <p class="caption">${view.formatDate(date, 'long')}</p>
        </div>
      </header>
      ${photos.length === 0 && html`<p class="card muted">${strings.photos.empty}</p>`}
      <div class="gallery">${photos.map((photo) => renderPhotoLink(view, photo))}</div>
      ${nextId && html`<a class="button tonal" href="${nextUrl}">${strings.photos.more}</a>`}
    </main>
    ${renderFooter(context, view.mergeQuery())} ${renderPhotoViewer(view)}`;
  return respondWithPage(context, { title, body, css: PAGE_CSS, script: BROWSER_SCRIPT });
}
