import { isMediaUploaded, MEDIA_VARIANTS } from '@vieira/core';
import { difference, intersection } from 'es-toolkit';
import fc from 'fast-check';
import {
  runPhotoScenario,
  stepsArbitrary,
  type Scenario,
} from '../../../test/utils/runPhotoScenario';

const SEED = 20270511;
const RUN_COUNT = 200;

function listPhoneRecords({ phones }: Scenario) {
  return phones.flatMap(({ session: { records } }) => [
    ...records.photos.listRecords(),
    ...records.stamps.listRecords(),
  ]);
}

function expectNoDeletedRecordReturns(scenario: Scenario): void {
  const { listServerIds, confirmedDeletionIds, walkId } = scenario;
  const liveIds = [...listServerIds(), ...listPhoneRecords(scenario).map(({ id }) => id)];
  const isWalkDeleted = confirmedDeletionIds.includes(walkId);
  expect(isWalkDeleted ? liveIds : intersection(liveIds, confirmedDeletionIds)).toEqual([]);
}

function expectServerFilesMatchRecords({ mediaStore, listServerIds }: Scenario): void {
  const recordIds = [...mediaStore.filesByUrl.values()].map(({ recordId }) => recordId);
  expect(recordIds.sort()).toEqual(MEDIA_VARIANTS.flatMap(listServerIds).sort());
}

function expectNoOrphanedLocalFile({ phones, listServerIds }: Scenario): void {
  const paths = phones.flatMap(({ services }) => [...services.fileStore.files.keys()]);
  const liveIds = listServerIds();
  expect(paths.filter((path) => !liveIds.some((id) => path.includes(id)))).toEqual([]);
}

function expectNoLostPhoto(scenario: Scenario): void {
  const { addedPhotoIds, requestedDeletionIds, listServerIds, walkId } = scenario;
  if (requestedDeletionIds.includes(walkId)) return;
  expect(difference(addedPhotoIds, [...requestedDeletionIds, ...listServerIds()])).toEqual([]);
}

function expectUploadsFinished(scenario: Scenario): void {
  for (const { session } of scenario.phones) {
    expect([...session.queue.store.getState().operations.values()]).toEqual([]);
  }
  expect(listPhoneRecords(scenario).filter((record) => !isMediaUploaded(record))).toEqual([]);
}

it('converges after any ordering of changes, kills and late requests on two phones', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const scenario = await runPhotoScenario(steps);
      expectNoDeletedRecordReturns(scenario);
      expectServerFilesMatchRecords(scenario);
      expectNoOrphanedLocalFile(scenario);
      expectNoLostPhoto(scenario);
      expectUploadsFinished(scenario);
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  ));
