import { MINUTE_MS } from '@vieira/core';
import { createTestServices } from '../../../test/utils/createTestServices';
import { flushPromises } from '../../../test/utils/flushPromises';
import { addWalk, startSession } from '../../../test/utils/startRuntime';
import { saveStamp } from './stamps';

it('deletes only the replaced stamp at the launch after an interrupted replacement', async () => {
  const services = createTestServices();
  const session = await startSession(services);
  const { walk } = await addWalk(session, { status: 'planned' });
  function photographStamp(place: string, stampId?: string): Promise<void> {
    services.clock.advanceTime(MINUTE_MS);
    const details = { place, date: '2027-05-11' };
    return saveStamp(session, { walkId: walk.id, stampId, details, photoUri: 'stamp.jpg' });
  }
  await photographStamp('Replaced');
  await photographStamp('Unrelated');
  jest.spyOn(session.records.stamps, 'deleteRecords').mockResolvedValue();
  await photographStamp('Replacement', session.records.stamps.listRecords()[0]?.id);
  session.runtime.stopRuntime();

  const { records } = await startSession(services);
  await flushPromises();

  const places = records.stamps.listRecords().map(({ place }) => place);
  expect(places.sort()).toEqual(['Replacement', 'Unrelated']);
});
