import type { MediaVariant } from '@vieira/core';
import { html } from 'hono/html';
import type { Markup } from '../../web/page';
import type { SharedPhoto } from '../sharedRecords';
import { renderIcon } from './icons';
import type { PageView } from './pageView';

/** Without JavaScript the link opens the full-size image itself. */
export function renderPhotoLink(
  view: PageView,
  { id, date }: SharedPhoto,
  variant: MediaVariant = 'thumbnail',
): Markup {
  const photoPath = `${view.linkPath}/photos/${id}`;
  const description = view.strings.photos.formatDescription(view.formatDate(date, 'long'));
  return html`<a class="photo" href="${photoPath}/image">
    <img loading="lazy" src="${photoPath}/${variant}" alt="${description}" />
  </a>`;
}

export function renderPhotoViewer({ strings: { photos } }: PageView): Markup {
  return html`<dialog id="viewer" aria-label="${photos.title}">
    <figure></figure>
    <button class="round-button" data-close aria-label="${photos.close}">
      ${renderIcon('close')}
    </button>
    <button class="round-button" data-step="-1" aria-label="${photos.previous}">
      ${renderIcon('back')}
    </button>
    <button class="round-button" data-step="1" aria-label="${photos.next}">
      ${renderIcon('forward')}
    </button>
  </dialog>`;
}
