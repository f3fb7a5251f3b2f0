import { findBundleErrors } from './findBundleErrors';

test.each(['dev/fakes/storage.ts', 'test/utils/render.tsx', 'node_modules/maplibre-gl/index.js'])(
  'reports %s in a bundle',
  (sourcePath) => {
    const errors = findBundleErrors({ platform: 'ios', sourcePaths: ['index.ts', sourcePath] });
    expect(errors).toEqual([`The ios bundle contains ${sourcePath}`]);
  },
);

test('accepts a dev directory inside a dependency', () => {
  const sourcePaths = ['index.ts', 'node_modules/expo/dev/index.js'];
  expect(findBundleErrors({ platform: 'ios', sourcePaths })).toEqual([]);
});

test('reports source paths that are not relative to the project root', () => {
  expect(findBundleErrors({ platform: 'ios', sourcePaths: ['home/vieira/index.ts'] })).toEqual([
    'The ios source map does not list the entry index.ts',
  ]);
});
