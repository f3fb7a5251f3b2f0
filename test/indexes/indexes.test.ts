/** The emulator runs any query, whereas production refuses one that has no index. */
import { differenceWith, isEqual, uniqWith } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { getRequiredIndex } from './getRequiredIndex';
import * as queryRecorder from './queryRecorder';
import { runEveryQuery } from './runEveryQuery';

function mockWebSdk(moduleName: string): object {
  const { recordWebQueries } = jest.requireActual<typeof queryRecorder>('./queryRecorder');
  return recordWebQueries(jest.requireActual(moduleName));
}
jest.mock('firebase/firestore', () => mockWebSdk('firebase/firestore'));
jest.mock('firebase/firestore/lite', () => mockWebSdk('firebase/firestore/lite'));

const SOURCE_DIRECTORIES = ['app', 'functions/src', 'scripts'];
/** The first parameter of es-toolkit's `orderBy` is an array, not a field. */
const CONSTRAINT_CALL_PATTERN = /\bwhere\(|\.orderBy\(|\borderBy\(('|documentId)/;

/** Returns `path:lineNumber` for each line that filters or orders a query. */
function listConstraintLines(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => join(directory, fileName))
    .flatMap((path) =>
      readFileSync(path, 'utf8')
        .split('\n')
        .flatMap((line, index) =>
          CONSTRAINT_CALL_PATTERN.test(line) ? [`${path}:${index + 1}`] : [],
        ),
    );
}

function listRequiredIndexes() {
  const shapes = queryRecorder.listRecordedShapes();
  return uniqWith(
    shapes.flatMap((shape) => getRequiredIndex(shape) ?? []),
    isEqual,
  );
}

/** The exemption of a map covers its subfields. */
function usesExemptField({ collection, constraints }: queryRecorder.QueryShape): boolean {
  return fieldOverrides.some(
    (override) =>
      override.collectionGroup === collection &&
      constraints.some(({ fieldPath }) => `${fieldPath}.`.startsWith(`${override.fieldPath}.`)),
  );
}

beforeAll(async () => {
  queryRecorder.recordAdminQueries();
  await runEveryQuery();
});

it('reaches every where and orderBy call through runEveryQuery', () => {
  const sourceLines = SOURCE_DIRECTORIES.flatMap(listConstraintLines);
  expect(sourceLines.filter((line) => !queryRecorder.isLineRecorded(line))).toEqual([]);
});

it('declares an index for every composite query', () => {
  expect(differenceWith(listRequiredIndexes(), indexes, isEqual)).toEqual([]);
});

it('declares no index that no query needs', () => {
  expect(differenceWith(indexes, listRequiredIndexes(), isEqual)).toEqual([]);
});

it('queries no field that is exempt from indexing', () => {
  expect(queryRecorder.listRecordedShapes().filter(usesExemptField)).toEqual([]);
});
