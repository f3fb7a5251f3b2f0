import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { AppError } from '@vieira/core';
import { createTestServices, type TestServices } from '../../test/utils/createTestServices';
import { renderWithProviders } from '../../test/utils/renderWithProviders';
import { pressButton } from '../../test/utils/screenActions';
import { addWalk, startSession } from '../../test/utils/startRuntime';
import { startFrancesWalk } from '../../test/utils/walkFixtures';
import type { Session } from '../controllers/session/Session';
import { updateUserSettings } from '../controllers/session/userSettings';

let services: TestServices;
let session: Session;

beforeEach(async () => {
  services = createTestServices();
  session = await startSession(services);
});

const openProfile = () => renderWithProviders(session.runtime, 'Tabs', { screen: 'Profile' });
const getServerUser = () => services.userBackend.getUser(session.userId);

async function submitDisplayName(displayName: string): Promise<void> {
  await openProfile();
  await pressButton('Change your name');
  await userEvent.paste(screen.getByLabelText('Your name'), displayName);
  await pressButton('Save');
}

it('saves a trimmed display name', async () => {
  await submitDisplayName(' Giulia ');
  expect(getServerUser()?.displayName).toBe('Giulia');
});

it('refuses a display name of one character', async () => {
  await submitDisplayName('G');
  expect(screen.getByText('That is a little too short.')).toBeOnTheScreen();
});

it('saves the Trail visibility', async () => {
  await openProfile();
  await fireEventAsync(screen.getByLabelText('Show me on the Trail'), 'valueChange', true);
  expect(getServerUser()?.visibleOnTrail).toBe(true);
});

it('warns of unsynced work before signing out', async () => {
  services.connectivity.setOnline(false);
  await addWalk(session, { status: 'finished', walkedStageCount: 2 });
  await openProfile();
  await pressButton('Sign out');
  expect(screen.getByText(/^3 items are only on this phone/)).toBeOnTheScreen();
});

it('warns of an open stage before signing out', async () => {
  await startFrancesWalk(session);
  await openProfile();
  await pressButton('Sign out');
  expect(screen.getByText(/^A stage is under way/)).toBeOnTheScreen();
});

it("opens the privacy policy in the app's language", async () => {
  await session.runtime.i18n.changeLanguage('de');
  await renderWithProviders(session.runtime, 'About');
  await pressButton(/^Datenschutz/);
  expect(services.device.openedUrls).toEqual([expect.stringMatching(/legal\/privacy\?lang=de$/)]);
});

it('offers no purchase when the store is unavailable', async () => {
  services.billing.setOutcome('unavailable');
  await renderWithProviders(session.runtime, 'Purchases');
  expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Unlock for/ })).toBeNull();
});

describe('a refused upload', () => {
  beforeEach(async () => {
    jest
      .spyOn(services.userBackend, 'updateUser')
      .mockRejectedValueOnce(new AppError('denied', 'Denied'));
    await updateUserSettings(session, { displayName: 'Giulia' });
    await session.queue.flushOperations();
    await renderWithProviders(session.runtime, 'PendingUploads');
  });

  it('is sent again on retry', async () => {
    await pressButton('Try again: Profile settings');
    expect(getServerUser()?.displayName).toBe('Giulia');
  });

  it('is undone on discard', async () => {
    await pressButton('Discard: Profile settings');
    await pressButton('Discard');
    expect(session.userStore.getState().displayName).toBe('Anna');
  });
});

it('warns before signing out that the link of a walk deleted offline may still work', async () => {
  services.connectivity.setOnline(false);
  const { walk } = await addWalk(session);
  const invite = {
    id: 'mum',
    ownerId: session.userId,
    walkId: walk.id,
    label: 'Mum',
    status: 'active',
    createdAt: 1,
    updatedAt: 1,
    lastOpenedAt: null,
  };
  await session.records.followInvites.mergeRemoteRecords([
    { id: invite.id, syncedAt: 1, data: invite },
  ]);
  await session.records.walks.deleteRecords([walk.id]);
  await openProfile();
  await pressButton('Sign out');
  expect(screen.getByText(/^A follow link that you removed may still work/)).toBeOnTheScreen();
});
