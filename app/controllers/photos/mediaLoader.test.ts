import { MINIMAL_JPEG } from '../../../test/fakes/createFakePhotoServices';
import { createTestServices } from '../../../test/utils/createTestServices';
import { flushPromises } from '../../../test/utils/flushPromises';
import { addLibraryPhoto } from '../../../test/utils/photoFixtures';
import { addWalk, startSession } from '../../../test/utils/startRuntime';
import { getMediaLoader } from './mediaLoader';

/** Returns a phone that has an uploaded photo's record but not its files. */
async function startRestoredPhone() {
  const services = createTestServices();
  const session = await startSession(services);
  const recordId = await addLibraryPhoto(session, (await addWalk(session)).walk.id);
  await flushPromises();
  services.fileStore.files.clear();
  const loadThumbnail = (signal?: AbortSignal) =>
    getMediaLoader(session).loadUri(
      { collection: 'photos', recordId, variant: 'thumbnail' },
      signal,
    );
  return { services, session, recordId, loadThumbnail };
}

it('downloads a file once for concurrent and later requests', async () => {
  const { services, loadThumbnail } = await startRestoredPhone();
  await Promise.all([loadThumbnail(), loadThumbnail()]);
  await loadThumbnail();
  expect(services.mediaStore.requestedUrls).toHaveLength(1);
});

it('skips the download of an aborted request', async () => {
  const { services, loadThumbnail } = await startRestoredPhone();
  await loadThumbnail(AbortSignal.abort());
  expect(services.mediaStore.requestedUrls).toEqual([]);
});

it('returns null for a missing file while offline', async () => {
  const { services, loadThumbnail } = await startRestoredPhone();
  services.connectivity.setOnline(false);
  expect(await loadThumbnail()).toBeNull();
});

it('keeps no file of a photo that is deleted during its download', async () => {
  const { services, session, recordId, loadThumbnail } = await startRestoredPhone();
  services.mediaStore.download = async () => {
    await session.records.photos.deleteRecords([recordId]);
    await flushPromises();
    return MINIMAL_JPEG;
  };
  await loadThumbnail();
  expect(services.fileStore.files.size).toBe(0);
});
