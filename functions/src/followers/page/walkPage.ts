import { html } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { WebContext } from '../../web/createWebApp';
import { renderFooter, respondWithPage } from '../../web/page';
import type { WalkContent } from '../fetchWalkContent';
import { BROWSER_SCRIPT } from './browserScript';
import { renderIcon } from './icons';
import { MAP_CSS } from './mapCss';
import { renderMapSection } from './mapSection';
import { renderMessageSection, type FormState } from './messageSection';
import { PAGE_CSS } from './pageCss';
import { createPageView } from './pageView';
import { renderPhotoViewer } from './photos';
import { renderStatusSection } from './statusSection';
import { renderTimelineSection } from './timelineSection';

interface WalkPageOptions {
  content: WalkContent;
  form: FormState;
  status: ContentfulStatusCode;
  tileUrlTemplate: string | null;
}

export function respondWithWalkPage(
  context: WebContext,
  { content, form, status, tileUrlTemplate }: WalkPageOptions,
): Promise<Response> {
  const view = createPageView(context, content.token);
  const body = html`<main
      class="walk"
      data-version="${content.version}"
      data-version-url="${view.createUrl('/version')}"
    >
      ${renderMapSection(view, content, tileUrlTemplate)}
      <div class="panel">
        ${renderStatusSection(view, content)} ${renderMessageSection(view, content, form)}
        ${renderTimelineSection(view, content)}
        <p class="privacy caption">${renderIcon('lock')} ${view.strings.privacyNote}</p>
        ${renderFooter(context, view.mergeQuery())}
      </div>
    </main>
    ${renderPhotoViewer(view)}`;

  return respondWithPage(context, {
    // A link preview shows the title and description, so they name no position.
    title: view.strings.formatTitle(content.walkerName),
    description: view.strings.notices.preview.description,
    body,
    status,
    css: PAGE_CSS + MAP_CSS,
    script: BROWSER_SCRIPT,
    imageOrigins: tileUrlTemplate ? [new URL(tileUrlTemplate).origin] : [],
  });
}
