import path from 'node:path';
import { CATALOG_ROUTE_IDS } from '@vieira/core';
import { buildRoute } from './buildRoute';
import { readAttributions } from './builtInContent';
import { findContentDirectory } from './contentDirectory';
import { selectPackDirectory } from './selectPackDirectory';
import { writeCatalog } from './writeCatalog';

const BUILT_IN_DIRECTORY = path.resolve(__dirname, '../../content');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../packages/catalog/generated');

function buildCatalog(args: string[]): void {
  const packDirectory = selectPackDirectory(args, findContentDirectory);
  const routes = CATALOG_ROUTE_IDS.map((routeId) =>
    buildRoute(routeId, { builtInDirectory: BUILT_IN_DIRECTORY, packDirectory }),
  );
  writeCatalog(OUTPUT_DIRECTORY, routes, readAttributions(BUILT_IN_DIRECTORY));

  const source = packDirectory ? `the content pack at ${packDirectory}` : 'the built-in catalog';
  console.log(`Built ${routes.length} routes from ${source}.`);
}

try {
  buildCatalog(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
