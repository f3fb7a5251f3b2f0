import { range } from 'es-toolkit';
import { FEATURES } from '../runtime/features';
import { syncOperationSchema } from '../sync/syncOperation';
import { groupUploads } from './pendingUploads';

const RECORD_OPERATION_TYPES = ['uploadRecord', 'uploadMedia'];

function createOperation(type: string, payload: object = {}) {
  return syncOperationSchema.parse({
    key: type + JSON.stringify(payload),
    type,
    payload,
    sequence: 1,
  });
}

it('lists the records and images of 500 photos as one group of 500', () => {
  const operations = range(500).flatMap((index) =>
    RECORD_OPERATION_TYPES.map((type) =>
      createOperation(type, { collection: 'photos', id: String(index) }),
    ),
  );
  expect(groupUploads(operations)).toMatchObject([{ category: 'photos', itemCount: 500 }]);
});

it('has a category for every operation type', () => {
  const uncategorizedTypes = FEATURES.flatMap((feature) => feature.operations ?? [])
    .map(({ type }) => type)
    .filter((type) => !RECORD_OPERATION_TYPES.includes(type))
    .filter((type) => groupUploads([createOperation(type)])[0]?.category === 'other');
  expect(uncategorizedTypes).toEqual([]);
});
