import { act, screen, userEvent } from '@testing-library/react-native';
import { MAX_ENTRY_LENGTH, type WalkJournal } from '@vieira/core';
import { CAPTURED_VIEW_URI } from '../../test/fakes/createFakeSharing';
import { createTestServices } from '../../test/utils/createTestServices';
import {
  createEncouragement,
  createEntry,
  createJournal,
  createLongJournal,
  createStageLog,
  createWalk,
} from '../../test/utils/journalFixtures';
import { renderWithProviders } from '../../test/utils/renderWithProviders';
import { pressButton } from '../../test/utils/screenActions';
import { startSession } from '../../test/utils/startRuntime';
import type { StackParamList } from '../navigation/types';

const shortJournal = createJournal({
  walk: createWalk({ status: 'finished' }),
  stageLogs: [createStageLog(1)],
  entries: [createEntry(1)],
});

const convertToRemote = (records: readonly { id: string }[]) =>
  records.map((data) => ({ id: data.id, data, syncedAt: 1 }));

async function openJournal(journal: WalkJournal, params?: Partial<StackParamList['WalkJournal']>) {
  const services = createTestServices();
  services.storage.capacityBytes = Infinity;
  const { runtime, records } = await startSession(services);
  await records.walks.mergeRemoteRecords(convertToRemote([journal.walk]));
  await records.stageLogs.mergeRemoteRecords(convertToRemote(journal.stageLogs));
  await records.journalEntries.mergeRemoteRecords(convertToRemote(journal.entries));
  await records.photos.mergeRemoteRecords(convertToRemote(journal.photos));
  await records.encouragements.mergeRemoteRecords(convertToRemote(journal.encouragements));
  await renderWithProviders(runtime, 'WalkJournal', { walkId: journal.walk.id, ...params });
  return { services, records };
}

it.each([
  [35, 500],
  [350, 5000],
])('mounts only the newest of %i days with %i photos', async (dayCount, photoCount) => {
  await openJournal(createLongJournal(dayCount, photoCount));
  expect(screen.getByText(`Day ${dayCount}`)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Day \d+$/).length).toBeLessThanOrEqual(6);
  expect(screen.getAllByTestId('photo-tile').length).toBeLessThanOrEqual(18);
});

it('opens the messages for an encouragementId', async () => {
  const encouragement = createEncouragement(0);
  await openJournal(
    { ...shortJournal, encouragements: [encouragement] },
    { encouragementId: encouragement.id },
  );
  expect(screen.getByRole('tab', { name: 'Messages' })).toBeSelected();
});

it('marks a message read after it has been visible among the days', async () => {
  const encouragement = { ...createEncouragement(0), readAt: null };
  const { records } = await openJournal({ ...shortJournal, encouragements: [encouragement] });
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(2500));
  expect(records.encouragements.getRecord(encouragement.id)?.readAt).toBeGreaterThan(0);
});

it("opens a planned walk's unread messages from its card", async () => {
  const walk = createWalk({ status: 'planned', startDate: null, startedAt: null });
  await openJournal(
    createJournal({ walk, encouragements: [{ ...createEncouragement(0), readAt: null }] }),
    { section: 'photos' },
  );
  await pressButton('Back');
  await userEvent.press(screen.getByRole('tab', { name: /^Journal/ }));
  await pressButton(/1 new message/);
  expect(screen.getByRole('tab', { name: /^Messages/ })).toBeSelected();
});

it('warns that follow links outlive a deletion made offline', async () => {
  const { services, records } = await openJournal(shortJournal);
  await act(async () => {
    services.connectivity.setOnline(false);
    await records.followInvites.createRecord({
      id: 'invite-1',
      walkId: shortJournal.walk.id,
      label: 'Mum',
      status: 'active',
      createdAt: 0,
      lastOpenedAt: null,
    });
  });
  await pressButton('More options');
  await pressButton('Delete walk');
  expect(screen.getByText(/follow links keep working/)).toBeOnTheScreen();
});

it('exports the walk as a named GPX file', async () => {
  const { services } = await openJournal(shortJournal);
  await pressButton('More options');
  await pressButton(/Export as GPX/);
  expect(services.sharing.sharedTextFiles).toMatchObject([
    { fileName: 'vieira-camino-frances-2024-05-10.gpx' },
  ]);
});

it("deletes the walk's records after confirmation", async () => {
  const { records } = await openJournal(shortJournal);
  await pressButton('More options');
  await pressButton('Delete walk');
  expect(records.journalEntries.listRecords()).toHaveLength(1);
  await pressButton('Delete walk');
  expect(records.journalEntries.listRecords()).toEqual([]);
});

it.each([
  ['an empty entry', ' ', 'Please fill this in.'],
  [
    'an entry over the limit',
    'a'.repeat(MAX_ENTRY_LENGTH + 1),
    'That is too long. Please shorten it.',
  ],
])('refuses %s', async (_description, text, expectedMessage) => {
  await openJournal(shortJournal);
  await pressButton('Write entry');
  await userEvent.paste(await screen.findByLabelText('Your words'), text);
  await pressButton('Save entry');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('restores the draft when the editor is opened again', async () => {
  await openJournal(shortJournal);
  await pressButton('Write entry');
  await userEvent.paste(await screen.findByLabelText('Your words'), 'Half a thought');
  await pressButton('Close');
  await pressButton('Write entry');
  expect(await screen.findByLabelText('Your words')).toHaveDisplayValue('Half a thought');
});

it('names the last stop in the recap of a walk that ended early', async () => {
  await openJournal(shortJournal);
  await pressButton('See your recap');
  expect(screen.getByText('You walked as far as Portomarín')).toBeOnTheScreen();
});

it('shares the recap as an image', async () => {
  const { services } = await openJournal(shortJournal);
  await pressButton('See your recap');
  await pressButton('Share my Camino');
  await pressButton('Share image');
  expect(services.sharing.sharedFiles).toEqual([{ uri: CAPTURED_VIEW_URI, mimeType: 'image/png' }]);
});
