import {
  deleteAccountCallable,
  getDeletionStatusCallable,
  redeemSignInCodeCallable,
} from '@vieira/core';
import { createTestServices, type TestServices } from '../../../test/utils/createTestServices';
import { flushPromises } from '../../../test/utils/flushPromises';
import { addWalk, startRuntime, startSession } from '../../../test/utils/startRuntime';
import { startFrancesWalk } from '../../../test/utils/walkFixtures';
import { getMediaPath } from '../photos/localMedia';
import type { Session } from '../session/Session';
import { deleteAccount } from './deleteAccount';

const CREDENTIAL = { password: 'buen-camino' };
let services: TestServices;
let session: Session;

beforeEach(async () => {
  services = createTestServices();
  await services.auth.signUp('anna@example.com', CREDENTIAL.password);
  session = await startSession(services);
  await addWalk(session);
  await flushPromises();
});

const acceptDeletion = () => services.functionClient.setHandler(deleteAccountCallable, () => null);
const confirmDeletion = () =>
  services.functionClient.setHandler(getDeletionStatusCallable, () => ({ isDeleted: true }));

function grantCodesFor(email: string): void {
  const grant = { customToken: email, isNewAccount: false, wasAccessRevoked: false };
  services.functionClient.setHandler(redeemSignInCodeCallable, () => grant);
}

/** Returns the storage keys whose name or value has the user's id. */
async function listUserKeys(): Promise<string[]> {
  await flushPromises();
  const entries = await services.storage.multiGet(await services.storage.getAllKeys());
  return entries.filter((entry) => entry.join().includes(session.userId)).map(([key]) => key);
}

it("clears the account's storage", async () => {
  acceptDeletion();
  await deleteAccount(session, CREDENTIAL);
  expect(await listUserKeys()).toEqual([]);
});

it("deletes the account's files", async () => {
  const path = getMediaPath(session.userId, {
    collection: 'photos',
    recordId: '1',
    variant: 'image',
  });
  await services.fileStore.writeFile(path, new Uint8Array(1));
  acceptDeletion();
  await deleteAccount(session, CREDENTIAL);
  expect(await services.fileStore.findUri(path)).toBeNull();
});

it('accepts an emailed code', async () => {
  acceptDeletion();
  grantCodesFor(session.email);
  await deleteAccount(session, { code: '123456' });
  expect(session.runtime.sessionStore.getState().session).toBeNull();
});

it.each([{ password: 'wrong' }, { code: '123456' }])(
  'refuses the foreign credential %j',
  async (credential) => {
    acceptDeletion();
    grantCodesFor('ben@example.com');
    await expect(deleteAccount(session, credential)).rejects.toMatchObject({
      reason: 'wrongCredentials',
    });
  },
);

it('stays signed in when the server cannot be reached', async () => {
  await expect(deleteAccount(session, CREDENTIAL)).rejects.toMatchObject({ kind: 'unavailable' });
  expect(session.runtime.sessionStore.getState().session).toBe(session);
});

it('clears the phone when only the response was lost', async () => {
  confirmDeletion();
  await deleteAccount(session, CREDENTIAL);
  expect(await listUserKeys()).toEqual([]);
});

it('clears the phone at the next start when the outcome was unknown', async () => {
  await expect(deleteAccount(session, CREDENTIAL)).rejects.toThrow();
  session.runtime.stopRuntime();
  confirmDeletion();
  await startRuntime(services);
  expect(await listUserKeys()).toEqual([]);
});

describe('when Auth ends the session', () => {
  it('clears the storage of an account that another phone deleted', async () => {
    confirmDeletion();
    await services.auth.signOut();
    expect(await listUserKeys()).toEqual([]);
  });

  it('keeps the records of an account that still exists', async () => {
    services.functionClient.setHandler(getDeletionStatusCallable, () => ({ isDeleted: false }));
    await services.auth.signOut();
    expect(await listUserKeys()).toContainEqual(expect.stringContaining('records/walks'));
  });
});

describe('during a stage', () => {
  beforeEach(async () => {
    await startFrancesWalk(session);
    acceptDeletion();
    await deleteAccount(session, CREDENTIAL);
  });

  it('stops tracking', () => {
    expect(services.location.store.getState().notification).toBeNull();
  });

  it("clears the stage's track", async () => {
    expect(await listUserKeys()).toEqual([]);
  });
});
