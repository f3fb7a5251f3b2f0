import { act, screen, userEvent } from '@testing-library/react-native';
import { DAY_MS, getFormatter, getLocalDate, type Walk } from '@vieira/core';
import { UNREADABLE_PHOTO } from '../../test/fakes/createFakePhotoServices';
import { createTestServices, type TestServices } from '../../test/utils/createTestServices';
import { flushPromises } from '../../test/utils/flushPromises';
import { addLibraryPhoto, buildPhotos, restorePhotoRecords } from '../../test/utils/photoFixtures';
import { renderWithProviders } from '../../test/utils/renderWithProviders';
import { pressButtonAndFlush } from '../../test/utils/screenActions';
import { addWalk, startSession } from '../../test/utils/startRuntime';
import { saveStamp } from '../controllers/photos/stamps';
import type { Session } from '../controllers/session/Session';

let services: TestServices;
let session: Session;
let walk: Walk;

beforeEach(async () => {
  services = createTestServices();
  session = await startSession(services);
  ({ walk } = await addWalk(session));
});

async function openSection(section: 'photos' | 'stamps'): Promise<void> {
  await renderWithProviders(session.runtime, 'WalkJournal', { walkId: walk.id, section });
  await act(flushPromises);
}

describe('photo grid', () => {
  const listThumbnails = () => screen.queryAllByLabelText(/^Photo, /);

  async function pickFrom(source: RegExp): Promise<void> {
    await openSection('photos');
    await pressButtonAndFlush('Add photos');
    await pressButtonAndFlush(source);
  }

  it('mounts only the visible rows of 5,000 photos and loads only their thumbnails', async () => {
    await restorePhotoRecords(session, buildPhotos(walk, 5000, 35));
    await openSection('photos');

    const { requestedUrls } = services.mediaStore;
    expect(listThumbnails().length).toBeGreaterThan(0);
    expect(listThumbnails().length).toBeLessThan(100);
    expect(requestedUrls).toHaveLength(listThumbnails().length);
    expect(requestedUrls.filter((url) => !url.endsWith('.thumbnail'))).toEqual([]);
  });

  it('shows a photo added offline as waiting', async () => {
    services.connectivity.setOnline(false);
    await pickFrom(/Choose from library/);
    expect(screen.getByLabelText(/^Photo, .*Waiting for signal/)).toBeOnTheScreen();
  });

  it('keeps the sheet open when the picker is cancelled', async () => {
    services.photoPicker.selectedPhotos = [];
    await pickFrom(/Choose from library/);
    expect(screen.getByText('Take a photo')).toBeOnTheScreen();
  });

  it('offers the settings when camera permission is denied', async () => {
    services.photoPicker.refusalReason = 'cameraDenied';
    await pickFrom(/Take a photo/);
    await pressButtonAndFlush('Open settings');
    expect(services.device.openedUrls).toEqual(['app-settings:']);
  });

  it('explains an unreadable file', async () => {
    services.photoPicker.selectedPhotos = [UNREADABLE_PHOTO];
    await pickFrom(/Choose from library/);
    expect(screen.getByText(/cannot be read if it is damaged/)).toBeOnTheScreen();
  });

  it('saves the same camera photo after space is freed', async () => {
    services.fileStore.isDiskFull = true;
    await pickFrom(/Take a photo/);
    services.fileStore.isDiskFull = false;
    services.photoPicker.selectedPhotos = [];
    await pressButtonAndFlush('Try again');
    expect(listThumbnails()).toHaveLength(1);
  });

  it('retries a failed upload', async () => {
    services.mediaStore.uploadFailure = 'denied';
    await pickFrom(/Choose from library/);
    services.mediaStore.uploadFailure = null;
    await pressButtonAndFlush('Try again');
    expect(services.mediaStore.filesByUrl.size).toBe(2);
  });

  it('deletes only the selected photos', async () => {
    await restorePhotoRecords(session, buildPhotos(walk, 3));
    await openSection('photos');
    await pressButtonAndFlush('Select');
    for (const photo of screen.getAllByRole('checkbox').slice(0, 2)) await userEvent.press(photo);
    await pressButtonAndFlush('Delete (2)');
    await pressButtonAndFlush('Delete 2 photos');
    expect(session.records.photos.listRecords()).toMatchObject([{ id: 'photo-0' }]);
  });
});

describe('photo viewer', () => {
  it('shares the full image', async () => {
    const photoId = await addLibraryPhoto(session, walk.id);
    const shareFile = jest.spyOn(services.sharing, 'shareFile');
    await renderWithProviders(session.runtime, 'PhotoViewer', { photoId });
    await pressButtonAndFlush('Share');
    expect(shareFile).toHaveBeenCalledWith(expect.stringMatching(/\.image\.jpg$/), 'image/jpeg');
  });

  it('says that a restored photo needs signal', async () => {
    await restorePhotoRecords(session, buildPhotos(walk, 1));
    services.connectivity.setOnline(false);
    await renderWithProviders(session.runtime, 'PhotoViewer', { photoId: 'photo-0' });
    expect(await screen.findByText(/not on this phone yet/)).toBeOnTheScreen();
  });

  it('moves to the next photo after a deletion', async () => {
    await restorePhotoRecords(session, buildPhotos(walk, 3, 3));
    await renderWithProviders(session.runtime, 'PhotoViewer', { photoId: 'photo-1' });
    await pressButtonAndFlush('Delete');
    await pressButtonAndFlush('Delete photo');
    expect(screen.getByText('Day 1')).toBeOnTheScreen();
  });
});

describe('stamps', () => {
  async function openNewStamp(): Promise<void> {
    await openSection('stamps');
    await pressButtonAndFlush('Add stamp');
  }

  async function openSavedStamp(): Promise<void> {
    const details = { place: 'Sarria', date: getLocalDate(services.clock.getTime()) };
    await saveStamp(session, { walkId: walk.id, details, photoUri: 'stamp.jpg' });
    await openSection('stamps');
    await pressButtonAndFlush(/^Stamp from Sarria/);
  }

  it('prefills the place where the walker is', async () => {
    await openNewStamp();
    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Palas de Rei');
  });

  it("counts a new stamp towards today's two", async () => {
    await openNewStamp();
    await pressButtonAndFlush('Camera');
    await pressButtonAndFlush('Save stamp');
    expect(screen.getByText('1 of 2 stamps today')).toBeOnTheScreen();
  });

  it('requires a photograph', async () => {
    await openNewStamp();
    await pressButtonAndFlush('Save stamp');
    expect(screen.getByText('Add a photo of the stamp first.')).toBeOnTheScreen();
  });

  it('asks before discarding a photograph', async () => {
    await openNewStamp();
    await pressButtonAndFlush('Camera');
    await pressButtonAndFlush('Close');
    expect(screen.getByText('Close without saving?')).toBeOnTheScreen();
  });

  it('saves an edited place and date', async () => {
    const date = getLocalDate(services.clock.getTime() - DAY_MS);
    await openSavedStamp();
    await userEvent.paste(screen.getByLabelText('Place'), 'Casa Morgade');
    await userEvent.press(screen.getByLabelText(getFormatter('en').formatDate(date, 'long')));
    await pressButtonAndFlush('Save stamp');
    expect(session.records.stamps.listRecords()).toMatchObject([{ place: 'Casa Morgade', date }]);
  });

  it('deletes a stamp', async () => {
    await openSavedStamp();
    await pressButtonAndFlush('Delete');
    await pressButtonAndFlush('Delete stamp');
    expect(screen.getByText('Your first stamp')).toBeOnTheScreen();
  });
});
