import { flattenObject, mapValues } from 'es-toolkit';
import { createI18n, RESOURCES } from './createI18n';

function listPlaceholdersByKey(resources: object) {
  return mapValues(flattenObject(resources), (text) =>
    [...new Set(String(text).match(/{{.*?}}/g))].sort(),
  );
}

it.each(['es', 'it', 'de'] as const)('%s has the keys and placeholders of English', (language) => {
  expect(listPlaceholdersByKey(RESOURCES[language])).toEqual(listPlaceholdersByKey(RESOURCES.en));
});

it('inserts user text without interpreting it', () => {
  const title = '<b>{{count}}</b> $t(cancel) $&';
  expect(createI18n('en').t('tabWithUnread', { title, count: 2 })).toBe(`${title}, 2 unread`);
});
