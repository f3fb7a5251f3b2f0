import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@vieira/core';
import { range } from 'es-toolkit';
import { fetchMailedCode } from '../../dev/functions/createFakeMailer';
import { seedAccount } from '../../dev/seed/seedRecords';
import { createAccountFunctions } from '../../functions/src/account/createAccountFunctions';
import { isActiveCaller } from '../../functions/src/common/createCallable';
import { callFunction, createIsolatedServices } from '../utils/functionsHarness';

const EMAIL = 'anna@example.com';
let services: ReturnType<typeof createIsolatedServices>;
let functions: ReturnType<typeof createAccountFunctions>;

beforeEach(() => {
  jest.spyOn(process.stdout, 'write').mockReturnValue(true);
  services = createIsolatedServices();
  functions = createAccountFunctions(services);
});
afterEach(() => jest.restoreAllMocks());

const sendCode = (email = EMAIL) =>
  callFunction(functions.requestSignInCode, null, { email, language: 'en' });
const redeemCode = (code: string, email = EMAIL) =>
  callFunction(functions.redeemSignInCode, null, { email, code });
const expectRefusal = (request: Promise<unknown>, reason: string) =>
  expect(request).rejects.toMatchObject({ details: { reason } });

async function requestCode(): Promise<string> {
  await sendCode();
  return fetchMailedCode(services.firestore, EMAIL);
}

async function submitWrongCodes(code: string, attemptCount: number): Promise<void> {
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await expect(redeemCode(wrongCode)).rejects.toThrow();
  }
}

it('creates a verified account for a new address', async () => {
  const grant = await redeemCode(await requestCode());
  expect(grant).toMatchObject({ isNewAccount: true, wasAccessRevoked: false });
  expect((await services.auth.getUserByEmail(EMAIL)).emailVerified).toBe(true);
});

it('revokes nothing of a verified account', async () => {
  await seedAccount(services, { email: EMAIL });
  const grant = await redeemCode(await requestCode());
  expect(grant).toMatchObject({ isNewAccount: false, wasAccessRevoked: false });
});

it('gives the same reply whether or not an account exists', async () => {
  const { email } = await seedAccount(services);
  expect(await sendCode(email)).toEqual(await sendCode('nobody@example.com'));
});

it('stores neither the code nor the address', async () => {
  const code = await requestCode();
  const [stored] = (await services.firestore.collection('signInCodes').get()).docs;
  expect(JSON.stringify([stored?.id, stored?.data()])).not.toMatch(RegExp(`\\b${code}\\b|anna@`));
});

it('accepts a pasted code with spaces', async () => {
  const code = await requestCode();
  await expect(redeemCode(` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`)).resolves.toBeDefined();
});

it('accepts only one of two concurrent uses', async () => {
  const code = await requestCode();
  const results = await Promise.allSettled([redeemCode(code), redeemCode(code)]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

it("refuses another address's code", async () => {
  await expectRefusal(redeemCode(await requestCode(), 'ben@example.com'), 'codeExpired');
});

it('refuses a code after 10 minutes', async () => {
  const code = await requestCode();
  services.clock.advanceTime(10 * MINUTE_MS);
  await expectRefusal(redeemCode(code), 'codeExpired');
});

it('accepts the code at the fifth attempt', async () => {
  const code = await requestCode();
  await submitWrongCodes(code, 4);
  await expect(redeemCode(code)).resolves.toBeDefined();
});

it('refuses the code at the sixth attempt', async () => {
  const code = await requestCode();
  await submitWrongCodes(code, 5);
  await expectRefusal(redeemCode(code), 'codeExpired');
});

describe('after five requests for one address', () => {
  beforeEach(async () => {
    for (let count = 0; count < 5; count++) await sendCode();
  });

  it('refuses another in any spelling', () =>
    expectRefusal(sendCode(' ANNA@example.com'), 'rateLimited'));

  it('accepts another an hour later', async () => {
    services.clock.advanceTime(HOUR_MS);
    await expect(sendCode()).resolves.toBeNull();
  });
});

it('limits one caller to 40 addresses an hour', async () => {
  for (const index of range(40)) await sendCode(`pilgrim${index}@example.com`);
  await expectRefusal(sendCode(), 'rateLimited');
});

describe('when a code first proves an unverified address', () => {
  let userId: string;

  beforeEach(async () => {
    ({ userId } = await seedAccount(services, { email: EMAIL, visibleOnTrail: true }));
    await services.auth.updateUser(userId, { emailVerified: false });
    await services.firestore
      .doc('followInvites/earlier')
      .set({ ownerId: userId, deleted: false, status: 'active', updatedAt: 1 });
    await redeemCode(await requestCode());
  });

  it('refuses an ID token from an earlier sign-in', async () => {
    const token = { auth_time: (Date.now() - MINUTE_MS) / SECOND_MS };
    expect(await isActiveCaller(services, { uid: userId, token })).toBe(false);
  });

  it('keeps the earlier follow links as revoked, with a higher version', async () => {
    const invite = await services.firestore.doc('followInvites/earlier').get();
    expect(invite.data()).toMatchObject({ deleted: false, status: 'revoked', updatedAt: 2 });
  });

  it('turns the Trail visibility off', async () => {
    expect((await services.firestore.doc(`users/${userId}`).get()).get('visibleOnTrail')).toBe(
      false,
    );
  });

  it('revokes nothing at the next code', async () => {
    expect((await redeemCode(await requestCode())).wasAccessRevoked).toBe(false);
  });
});
