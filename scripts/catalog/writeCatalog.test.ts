import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, utimesSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Route } from '@vieira/core';
import { buildRoute } from './buildRoute';
import { writeFixture } from './testFixture';
import { writeCatalog } from './writeCatalog';

let directory: string;
let outputDirectory: string;
let route: Route;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'vieira-catalog-'));
  outputDirectory = path.join(directory, 'generated');
  route = buildRoute('test', writeFixture(directory));
  writeCatalog(outputDirectory, [route], []);
  for (const name of readdirSync(outputDirectory))
    utimesSync(path.join(outputDirectory, name), 0, 0);
});

afterEach(() => rmSync(directory, { recursive: true }));

function listRewrittenFiles(): string[] {
  return readdirSync(outputDirectory).filter(
    (name) => statSync(path.join(outputDirectory, name)).mtimeMs > 0,
  );
}

describe('writeCatalog', () => {
  it('rewrites no file when the content is unchanged', () => {
    writeCatalog(outputDirectory, [route], []);

    expect(listRewrittenFiles()).toEqual([]);
  });

  it('rewrites only the route module when the line changes', () => {
    writeCatalog(outputDirectory, [{ ...route, line: route.line.slice(1) }], []);

    expect(listRewrittenFiles()).toEqual(['test.ts']);
  });

  it('escapes non-ASCII characters', () => {
    writeCatalog(outputDirectory, [{ ...route, endName: 'Muxía' }], []);

    expect(readFileSync(path.join(outputDirectory, 'test.ts'), 'utf8')).toContain('Mux\\\\u00eda');
  });
});
