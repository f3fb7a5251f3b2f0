import { getLocalDate, HOUR_MS } from '@vieira/core';
import { createPickedPhoto, UNREADABLE_PHOTO } from '../../../test/fakes/createFakePhotoServices';
import { createTestServices, type TestServices } from '../../../test/utils/createTestServices';
import { flushPromises } from '../../../test/utils/flushPromises';
import { addLibraryPhoto } from '../../../test/utils/photoFixtures';
import { addWalk, relaunchApp, startSession } from '../../../test/utils/startRuntime';
import type { PhotoSource } from '../../services/photos/PhotoPicker';
import type { Session } from '../session/Session';
import { addPhotos } from './addPhotos';
import { deleteOrphanedFiles, eraseUserFiles } from './localMedia';
import { pickPhotos } from './pickPhotos';
import { saveStamp } from './stamps';

const STAMP_DETAILS = { place: 'Casa Morgade', date: '2027-05-10' };

let services: TestServices;
let session: Session;
let walkId: string;

beforeEach(async () => {
  services = createTestServices();
  session = await startSession(services);
  walkId = (await addWalk(session)).walk.id;
  await flushPromises();
});

function importPhotos(source: PhotoSource, pickedPhotos = [createPickedPhoto()]) {
  return addPhotos(session, { collection: 'photos', walkId, source }, pickedPhotos);
}

function setPosition(ageMs: number): void {
  const recordedAt = services.clock.getTime() - ageMs;
  session.positionStore.setState({
    position: { walkId, coordinates: [-7.6, 42.8], kmAlong: 690, offsetM: 0, recordedAt },
  });
}

describe('addPhotos', () => {
  it("gives a camera photo today's date and the walker's position", async () => {
    setPosition(0);
    await importPhotos('camera');
    const date = getLocalDate(services.clock.getTime());
    expect(session.records.photos.listRecords()).toMatchObject([{ lon: -7.6, lat: 42.8, date }]);
  });

  it('gives a camera photo no position when the last fix is stale', async () => {
    services.location.setAccess('denied');
    setPosition(HOUR_MS);
    await importPhotos('camera');
    expect(session.records.photos.listRecords()).toMatchObject([{ lon: null, lat: null }]);
  });

  it("deletes the picker's copy of a saved photo", async () => {
    await importPhotos('library');
    expect(services.photoPicker.deletedUris).toEqual([createPickedPhoto().uri]);
  });

  it('saves the photos that follow an unreadable one', async () => {
    const result = await importPhotos('library', [UNREADABLE_PHOTO, createPickedPhoto()]);
    expect(result).toMatchObject({ photoIds: { length: 1 }, unreadableCount: 1 });
  });

  it('returns the unsaved photos when the disk is full', async () => {
    services.fileStore.isDiskFull = true;
    const result = await importPhotos('library', [createPickedPhoto(), createPickedPhoto()]);
    expect(result.unsavedPhotos).toHaveLength(2);
  });

  it('deletes the files of a photo whose record cannot be written', async () => {
    services.storage.capacityBytes = 0;
    await importPhotos('library');
    expect(services.fileStore.files.size).toBe(0);
  });
});

describe('recovery after Android destroys the activity', () => {
  it('saves the picked photo at the next launch', async () => {
    await pickPhotos(session, { collection: 'photos', walkId, source: 'camera' });
    services.photoPicker.pendingPhotos = [createPickedPhoto()];
    session = await relaunchApp(session);
    expect(session.records.photos.listRecords()).toMatchObject([{ walkId }]);
  });

  it('saves a stamp with its typed details on return to the foreground', async () => {
    const details = STAMP_DETAILS;
    await pickPhotos(session, { collection: 'stamps', walkId, source: 'camera', details });
    services.device.setForeground(false);
    services.photoPicker.pendingPhotos = [createPickedPhoto()];
    services.device.setForeground(true);
    await flushPromises();
    expect(session.records.stamps.listRecords()).toMatchObject([details]);
  });
});

describe('local files', () => {
  it('keeps the files of a record that became unreadable', async () => {
    services.connectivity.setOnline(false);
    const photoId = await addLibraryPhoto(session, walkId);
    services.storage.values.set(`users/anna/records/photos/${photoId}`, '{truncated');
    session = await relaunchApp(session);
    expect(services.fileStore.files.size).toBe(2);
  });

  it('deletes a partly written file', async () => {
    services.fileStore.files.set('users/anna/media/photos.a.image.jpg.partial', new Uint8Array());
    await deleteOrphanedFiles(session);
    expect(services.fileStore.files.size).toBe(0);
  });

  it("erases one account's files and no other's", async () => {
    const otherPath = 'users/anna2/media/photos.a.image.jpg';
    services.fileStore.files.set(otherPath, new Uint8Array());
    await addLibraryPhoto(session, walkId);
    await eraseUserFiles(services, session.userId);
    expect([...services.fileStore.files.keys()]).toEqual([otherPath]);
  });
});

describe('saveStamp', () => {
  it('erases the old image when a stamp is photographed again', async () => {
    const input = { walkId, details: STAMP_DETAILS, photoUri: 'stamp.jpg' };
    await saveStamp(session, input);
    await flushPromises();
    const stampId = session.records.stamps.listRecords()[0]?.id;

    await saveStamp(session, { ...input, stampId });
    await flushPromises();

    const recordIds = [...services.mediaStore.filesByUrl.values()].map((file) => file.recordId);
    expect(recordIds).toHaveLength(2);
    expect(recordIds).not.toContain(stampId);
  });
});
