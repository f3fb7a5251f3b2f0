import { LEGAL_PAGES } from '@vieira/core';
import type { SettingName } from '../common/settings';
import { createLegalApp } from './createLegalApp';

const SETTINGS: Partial<Record<SettingName, string>> = {
  OPERATOR_EMAIL: 'hello@vieira.example',
  OPERATOR_NAME: 'Shell & Staff Ltd',
  PUBLIC_URL: 'https://vieira.example',
};

async function fetchPage(path: string): Promise<string> {
  const app = createLegalApp({ getSetting: (name) => SETTINGS[name] ?? '' });
  return (await app.request(path)).text();
}

it.each(LEGAL_PAGES)("shows the operator's contact on the %s page", async (page) => {
  expect(await fetchPage(`/${page}`)).toMatch(
    /Shell &amp; Staff Ltd.*mailto:hello@vieira\.example/s,
  );
});

it.each([
  ['en', 'Community rules'],
  ['es', 'Normas de la comunidad'],
  ['it', 'Regole della comunità'],
  ['de', 'Gemeinschaftsregeln'],
])('serves the community rules in %s', async (language, heading) => {
  expect(await fetchPage(`/terms?lang=${language}`)).toContain(`<h2>${heading}</h2>`);
});
