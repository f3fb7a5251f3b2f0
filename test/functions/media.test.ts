import { getMediaFileId, MEDIA_VARIANTS } from '@vieira/core';
import { createMediaFunctions } from '../../functions/src/media/createMediaFunctions';
import { createIsolatedServices } from '../utils/functionsHarness';

describe.each([
  ['erasePhotoMedia', 'photos'],
  ['eraseStampMedia', 'stamps'],
] as const)('%s', (functionName, collection) => {
  async function countFilesAfterUpdate(fields: { deleted: boolean }): Promise<number> {
    const services = createIsolatedServices();
    const files = services.firestore.collection('mediaFiles');
    const record = services.firestore.collection(collection).doc('record');
    for (const variant of MEDIA_VARIANTS) {
      await files.doc(getMediaFileId({ collection, recordId: record.id, variant })).set({});
    }
    await record.set(fields);
    const trigger = createMediaFunctions(services)[functionName];
    const [after] = (await record.parent.get()).docs;
    if (!after) throw new Error(`${record.path} was not written`);
    await trigger.run({ data: { after } } as Parameters<typeof trigger.run>[0]);
    return (await files.get()).size;
  }

  it('erases both files of a tombstone', async () => {
    expect(await countFilesAfterUpdate({ deleted: true })).toBe(0);
  });

  it('keeps the files of an edited record', async () => {
    expect(await countFilesAfterUpdate({ deleted: false })).toBe(2);
  });
});
