import { getFormatter, LEGAL_PAGES, type Language, type LegalPage } from '@vieira/core';
import { html } from 'hono/html';
import type { GetSetting } from '../common/settings';
import { createWebApp, type WebApp, type WebContext } from '../web/createWebApp';
import { renderBrand, renderFooter, respondWithPage, type Markup } from '../web/page';
import { DELETION_REQUEST } from './deletionRequest';
import type { LegalDocument, LegalSection } from './LegalDocument';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS } from './terms';

const DOCUMENTS: Record<LegalPage, LegalDocument> = {
  privacy: PRIVACY_POLICY,
  terms: TERMS,
  'delete-account': DELETION_REQUEST,
};

const LABELS: Record<Language, { updated: string; operator: string }> = {
  en: { updated: 'Last updated', operator: 'Operator and contact' },
  es: { updated: 'Última actualización', operator: 'Responsable y contacto' },
  it: { updated: 'Ultimo aggiornamento', operator: 'Titolare e contatti' },
  de: { updated: 'Stand', operator: 'Verantwortlicher und Kontakt' },
};

const CSS = `
h1 { color: var(--primary-text); }
ul, ol { display: grid; gap: 8px; margin: 0; padding-left: 20px; }
li::marker { color: var(--primary-text); font-weight: 700; }
.related { display: flex; flex-wrap: wrap; justify-content: center; }
.related a { padding: 12px; }
`;

function renderSection({ heading, listTag, paragraphs }: LegalSection, language: Language): Markup {
  const texts = paragraphs.map((paragraph) => paragraph[language]);
  const content = listTag
    ? html`<${listTag}>${texts.map((text) => html`<li>${text}</li>`)}</${listTag}>`
    : texts.map((text) => html`<p>${text}</p>`);
  return html`<section class="card">
    <h2>${heading[language]}</h2>
    ${content}
  </section>`;
}

function renderContact(getSetting: GetSetting, language: Language, mailSubject: string): Markup {
  const email = getSetting('OPERATOR_EMAIL');
  const mailUrl = `mailto:${email}?subject=${encodeURIComponent(mailSubject)}`;
  return html`<section class="card">
    <h2>${LABELS[language].operator}</h2>
    <p>${getSetting('OPERATOR_NAME')}</p>
    <a class="button" href="${mailUrl}">${email}</a>
  </section>`;
}

function renderRelatedLinks(context: WebContext, currentPage: LegalPage): Markup {
  const { basePath, language } = context.var;
  const links = LEGAL_PAGES.filter((page) => page !== currentPage).map(
    (page) =>
      html`<a href="${basePath}/${page}?lang=${language}">${DOCUMENTS[page].title[language]}</a>`,
  );
  return html`<p class="related">${links}</p>`;
}

/** Serves the privacy, terms and deletion-request pages that the app stores require. */
export function createLegalApp({ getSetting }: { getSetting: GetSetting }): WebApp {
  const app = createWebApp({ getSetting }, 'legal');
  for (const page of LEGAL_PAGES) {
    const { title, summary, updatedOn, sections } = DOCUMENTS[page];
    app.get(`/${page}`, (context) => {
      const { language } = context.var;
      const body = html`<main class="column">
          ${renderBrand()}
          <h1>${title[language]}</h1>
          <p>${summary[language]}</p>
          <p class="caption">
            ${LABELS[language].updated}: ${getFormatter(language).formatDate(updatedOn)}
          </p>
          ${sections.map((section) => renderSection(section, language))}
          ${renderContact(getSetting, language, title[language])}
          ${renderRelatedLinks(context, page)}
        </main>
        ${renderFooter(context)}`;
      return respondWithPage(context, {
        title: `${title[language]} · Vieira`,
        description: summary[language],
        body,
        css: CSS,
        isIndexable: true,
      });
    });
  }
  return app;
}
