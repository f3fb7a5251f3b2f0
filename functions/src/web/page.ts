import {
  LANGUAGE_NAMES,
  LANGUAGES,
  LIGHT_COLORS,
  SCALLOP_PATH,
  SCALLOP_SIZE,
  type LocalizedText,
} from '@vieira/core';
import { html, raw } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { createHash } from 'node:crypto';
import { createBaseCss } from './baseCss';
import type { WebContext } from './createWebApp';

/** The result of an `html` template, which escapes every interpolated string. */
export type Markup = ReturnType<typeof html>;

export interface Page {
  /** `title` and `description` also appear in link previews. */
  title: string;
  description?: string;
  body: Markup;
  status?: ContentfulStatusCode;
  /** Trusted source text. The policy forbids `style` attributes and every other style or script. */
  css?: string;
  script?: string;
  /** Origins, other than the page's own, that may serve images. */
  imageOrigins?: string[];
  isIndexable?: boolean;
}

const NOINDEX_DIRECTIVES = 'noindex, nofollow, noarchive';
const SCALLOP_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SCALLOP_SIZE} ${SCALLOP_SIZE}" fill="${LIGHT_COLORS.primary}" aria-hidden="true"><path d="${SCALLOP_PATH}"/></svg>`;
const LANGUAGE_LABEL: LocalizedText = { en: 'Language', es: 'Idioma', it: 'Lingua', de: 'Sprache' };

function getHashSource(sourceText: string): string {
  return `'sha256-${createHash('sha256').update(sourceText).digest('base64')}'`;
}

function createContentSecurityPolicy({ script, imageOrigins = [] }: Page, css: string): string {
  return [
    "default-src 'none'",
    `style-src ${getHashSource(css)}`,
    ...(script ? [`script-src ${getHashSource(script)}`, "connect-src 'self'"] : []),
    ["img-src 'self' data:", ...imageOrigins].join(' '),
    "font-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function renderBrand(): Markup {
  return html`<span class="brand">${raw(SCALLOP_SVG)}Vieira</span>`;
}

/** Renders the brand and the language switch, whose links keep the parameters in `query`. */
export function renderFooter(context: WebContext, query: Record<string, string> = {}): Markup {
  const currentLanguage = context.var.language;
  const links = LANGUAGES.map(
    (language) =>
      html`<a
        href="?${new URLSearchParams({ ...query, lang: language }).toString()}"
        lang="${language}"
        aria-current="${String(language === currentLanguage)}"
        >${LANGUAGE_NAMES[language]}</a
      >`,
  );
  return html`<footer class="page-footer">
    ${renderBrand()}
    <nav class="languages" aria-label="${LANGUAGE_LABEL[currentLanguage]}">${links}</nav>
  </footer>`;
}

export async function respondWithPage(context: WebContext, page: Page): Promise<Response> {
  const { title, description, body, script, status = 200, isIndexable = false } = page;
  const css = createBaseCss(context.var.basePath) + (page.css ?? '');
  context.header('Content-Security-Policy', createContentSecurityPolicy(page, css));
  if (!isIndexable) context.header('X-Robots-Tag', NOINDEX_DIRECTIVES);

  const document = await html`<!doctype html>
    <html lang="${context.var.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="referrer" content="no-referrer" />
        ${!isIndexable && html`<meta name="robots" content="${NOINDEX_DIRECTIVES}" />`}
        <title>${title}</title>
        <meta property="og:site_name" content="Vieira" />
        <meta property="og:title" content="${title}" />
        ${
          description &&
          html`<meta name="description" property="og:description" content="${description}" />`
        }
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(SCALLOP_SVG)}" />
        ${raw(`<style>${css}</style>`)} ${script && raw(`<script>${script}</script>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return context.html(document, status);
}
