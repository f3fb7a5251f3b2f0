import { getAdminClients } from '../../dev/adminClients';
import { seedAccount } from '../../dev/seed/seedRecords';
import { MINIMAL_JPEG } from '../fakes/createFakePhotoServices';
import { addLibraryPhoto } from '../utils/photoFixtures';
import { startEmulatorSession } from '../utils/startEmulatorSession';
import { addWalk } from '../utils/startRuntime';
import { waitUntil } from '../utils/waitUntil';

const admin = getAdminClients();

async function uploadPhoto() {
  const { session, services } = await startEmulatorSession(await seedAccount(admin));
  const waitUntilSynced = () =>
    waitUntil(() => session.queue.store.getState().operations.size === 0);
  const { walk } = await addWalk(session, { walkedStageCount: 0 });
  const photoId = await addLibraryPhoto(session, walk.id);
  await waitUntilSynced();
  const url = session.records.photos.getRecord(photoId)?.url;
  if (!url) throw new Error(`Photo ${photoId} has no url after its upload`);
  return { session, services, walkId: walk.id, photoId, url, waitUntilSynced };
}

it('serves the uploaded bytes to their owner', async () => {
  const { services, url } = await uploadPhoto();
  expect(await services.mediaStore.download(url)).toEqual(MINIMAL_JPEG);
});

it('does not serve them to another user', async () => {
  const { url } = await uploadPhoto();
  const { services } = await startEmulatorSession(await seedAccount(admin));
  await expect(services.mediaStore.download(url)).rejects.toThrow('HTTP 404');
});

it('does not serve them without a valid ID token', async () => {
  const { url } = await uploadPhoto();
  expect((await fetch(url)).status).toBe(401);
  expect((await fetch(url, { headers: { Authorization: 'Bearer invalid' } })).status).toBe(401);
});

it("stops serving a photo's URL once its tombstone arrives, before the bytes are erased", async () => {
  const { session, services, photoId, url } = await uploadPhoto();
  await services.recordBackend.deleteRecord('photos', photoId, session.userId);
  await expect(services.mediaStore.download(url)).rejects.toThrow('HTTP 404');
});

it('erases the bytes when the walk is deleted', async () => {
  const { session, walkId, photoId, waitUntilSynced } = await uploadPhoto();
  await session.records.walks.deleteRecords([walkId]);
  await waitUntil(() => session.records.photos.isDeleted(photoId));
  await waitUntilSynced();

  const files = admin.firestore.collection('mediaFiles').where('ownerId', '==', session.userId);
  expect((await files.get()).size).toBe(0);
});
