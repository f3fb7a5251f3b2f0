import { noop } from 'es-toolkit';
import { awaitResponse, convertFirebaseError } from './awaitResponse';

it.each([
  ['auth/network-request-failed', 'offline'],
  ['auth/invalid-credential', 'refused'],
  ['functions/internal', 'unavailable'],
  ['unknown', 'unavailable'],
  ['permission-denied', 'denied'],
  ['invalid-argument', 'unknown'],
])('classifies the code %s as %s', (code, kind) => {
  expect(convertFirebaseError(Object.assign(new Error('failed'), { code })).kind).toBe(kind);
});

it("keeps the reason of a function's refusal", () => {
  const error = { code: 'functions/failed-precondition', message: '', details: { reason: 'used' } };
  expect(convertFirebaseError(error)).toMatchObject({ kind: 'refused', reason: 'used' });
});

it('rejects a request that never answers', async () => {
  await expect(awaitResponse(new Promise(noop), 1)).rejects.toMatchObject({ kind: 'timeout' });
});
