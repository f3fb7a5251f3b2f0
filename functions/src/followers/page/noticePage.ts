import { html } from 'hono/html';
import type { WebContext } from '../../web/createWebApp';
import { renderFooter, respondWithPage } from '../../web/page';
import { FOLLOWER_STRINGS } from '../strings';
import { renderIcon } from './icons';
import { PAGE_CSS } from './pageCss';

const NOTICES = {
  preview: { icon: 'walk', status: 200 },
  invalidLink: { icon: 'lock', status: 404 },
  failure: { icon: 'clock', status: 500 },
} as const;

/** Responds with a page that depends only on `kind` and the language, never on the token. */
export function respondWithNoticePage(
  context: WebContext,
  kind: keyof typeof NOTICES,
): Promise<Response> {
  const { icon, status } = NOTICES[kind];
  const { title, description } = FOLLOWER_STRINGS[context.var.language].notices[kind];
  const body = html`<main class="notice-page">
      <span class="illustration">${renderIcon(icon)}</span>
      <h1>${title}</h1>
      <p class="muted">${description}</p>
    </main>
    ${renderFooter(context)}`;
  return respondWithPage(context, { title, description, body, status, css: PAGE_CSS });
}
