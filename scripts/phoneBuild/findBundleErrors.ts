import type { PhoneBundle } from './exportPhoneBundles';

const ENTRY_PATH = 'index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test)\/|node_modules\/@?maplibre/;

export function findBundleErrors({
  platform,
  sourcePaths,
}: Pick<PhoneBundle, 'platform' | 'sourcePaths'>): string[] {
  // With another path format in the source map, the pattern would match nothing and always pass.
  if (!sourcePaths.includes(ENTRY_PATH)) {
    return [`The ${platform} source map does not list the entry ${ENTRY_PATH}`];
  }
  return sourcePaths
    .filter((sourcePath) => FORBIDDEN_SOURCE_PATTERN.test(sourcePath))
    .map((sourcePath) => `The ${platform} bundle contains ${sourcePath}`);
}
