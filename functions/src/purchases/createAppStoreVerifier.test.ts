import { jwtVerify, SignJWT } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { createCertificate } from '../../../test/utils/createCertificate';
import { startJsonServer, type JsonResponse } from '../../../test/utils/startJsonServer';
import type { SettingName } from '../common/settings';
import { createAppStoreVerifier } from './createAppStoreVerifier';

const API_KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const SETTINGS: Partial<Record<SettingName, string>> = {
  APP_BUNDLE_ID: 'app.vieira',
  APP_STORE_ISSUER_ID: 'issuer-id',
  APP_STORE_KEY_ID: 'key-id',
  APP_STORE_PRIVATE_KEY: API_KEYS.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
};
const ROOT = createCertificate('Root');
const INTERMEDIATE = createCertificate('Intermediate', ROOT);
const LEAF = createCertificate('Leaf', INTERMEDIATE);
const NOT_FOUND: JsonResponse = [404, { errorCode: 4040010 }];
const TRANSACTION = {
  bundleId: 'app.vieira',
  productId: 'unlimited',
  type: 'Non-Consumable',
  originalTransactionId: '1000',
  signedDate: Date.parse('2027-01-01'),
};

async function signResponse(
  fields: object = {},
  { signer = LEAF, chain = [LEAF, INTERMEDIATE, ROOT] } = {},
): Promise<JsonResponse> {
  const x5c = chain.map(({ certificate }) => certificate.raw.toString('base64'));
  const signedTransactionInfo = await new SignJWT({ ...TRANSACTION, ...fields })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(signer.privateKey);
  return [200, { signedTransactionInfo }];
}

async function verifyReceipt(productionResponse: JsonResponse, sandboxResponse = NOT_FOUND) {
  const production = await startJsonServer(() => productionResponse);
  const sandbox = await startJsonServer(() => sandboxResponse);
  const purchase = await createAppStoreVerifier({
    getSetting: (name) => SETTINGS[name] ?? '',
    productionUrl: production.url,
    sandboxUrl: sandbox.url,
    rootFingerprint: ROOT.certificate.fingerprint256,
  }).verifyReceipt({ store: 'appStore', productId: 'unlimited', token: '2000' });
  return { purchase, request: production.requests[0] };
}

it('identifies a purchase by its original transaction', async () => {
  const { purchase, request } = await verifyReceipt(await signResponse());
  expect(request?.url).toBe('/inApps/v1/transactions/2000');
  expect(purchase).toEqual({ purchaseId: '1000', status: 'purchased' });
});

it('authenticates with an App Store Connect token', async () => {
  const { request } = await verifyReceipt(NOT_FOUND);
  const bearerToken = String(request?.headers.authorization).replace('Bearer ', '');
  expect(await jwtVerify(bearerToken, API_KEYS.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'key-id' },
    payload: { iss: 'issuer-id', aud: 'appstoreconnect-v1', bid: 'app.vieira' },
  });
});

it('falls back to the sandbox', async () => {
  expect((await verifyReceipt(NOT_FOUND, await signResponse())).purchase?.status).toBe('purchased');
});

it('returns null for a transaction that neither environment has', async () => {
  expect((await verifyReceipt(NOT_FOUND)).purchase).toBeNull();
});

it('reports a revoked transaction as refunded', async () => {
  const { purchase } = await verifyReceipt(await signResponse({ revocationDate: 1 }));
  expect(purchase?.status).toBe('refunded');
});

it.each([{ bundleId: 'other.app' }, { productId: 'route.le_puy' }, { type: 'Consumable' }])(
  'returns null for a transaction with %j',
  async (fields) => {
    expect((await verifyReceipt(await signResponse(fields))).purchase).toBeNull();
  },
);

it('fails on a rate limit instead of reporting a forged receipt', () =>
  expect(verifyReceipt([429, { errorCode: 4290000 }])).rejects.toThrow('status 429'));

const FORGED_LEAF = createCertificate('Leaf', createCertificate('Intermediate'));

it.each([
  ['Untrusted x5c root', { chain: [LEAF, INTERMEDIATE, createCertificate('Root')] }],
  ['do not form a chain', { signer: FORGED_LEAF, chain: [FORGED_LEAF, INTERMEDIATE, ROOT] }],
  ['signature verification failed', { signer: FORGED_LEAF }],
])('rejects a response with "%s"', async (message, signing) => {
  await expect(verifyReceipt(await signResponse({}, signing))).rejects.toThrow(message);
});

it('rejects a response signed after its certificate expired', async () => {
  const response = await signResponse({ signedDate: Date.parse('2050-01-01') });
  await expect(verifyReceipt(response)).rejects.toThrow('not valid at signedDate');
});
