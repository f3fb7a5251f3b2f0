import { startJsonServer } from '../../../test/utils/startJsonServer';
import { createGooglePlayVerifier } from './createGooglePlayVerifier';

const PURCHASE_PATH =
  '/androidpublisher/v3/applications/app.vieira/purchases/products/unlimited/tokens/abc.AO-1';

async function verifyReceipt(fields: object = {}, { getStatus = 200, postStatus = 200 } = {}) {
  const { url, requests } = await startJsonServer(({ method }) =>
    method === 'GET'
      ? [getStatus, { purchaseState: 0, acknowledgementState: 0, ...fields }]
      : [postStatus, {}],
  );
  const purchase = await createGooglePlayVerifier({
    getSetting: () => 'app.vieira',
    baseUrl: url,
    getAccessToken: () => Promise.resolve('access-token'),
  }).verifyReceipt({ store: 'googlePlay', productId: 'unlimited', token: 'abc.AO-1' });
  return { purchase, requests };
}

it('requests the purchase with the access token', async () => {
  const [request] = (await verifyReceipt()).requests;
  expect([request?.url, request?.headers.authorization]).toEqual([
    PURCHASE_PATH,
    'Bearer access-token',
  ]);
});

it.each([
  [0, 'purchased'],
  [1, 'cancelled'],
  [2, 'pending'],
])('reports purchaseState %i as %s', async (purchaseState, status) => {
  expect((await verifyReceipt({ purchaseState })).purchase?.status).toBe(status);
});

it('fails on a response without purchaseState', () =>
  expect(verifyReceipt({ purchaseState: undefined })).rejects.toThrow('purchaseState'));

it("returns null for another product's token", async () => {
  expect((await verifyReceipt({ productId: 'route.le_puy' })).purchase).toBeNull();
});

it.each([400, 404, 410])('returns null for status %i', async (getStatus) => {
  expect((await verifyReceipt({}, { getStatus })).purchase).toBeNull();
});

it.each([401, 503])('fails on status %i instead of reporting a forged receipt', (getStatus) =>
  expect(verifyReceipt({}, { getStatus })).rejects.toThrow(`status ${getStatus}`),
);

it('posts the acknowledgement', async () => {
  const { purchase, requests } = await verifyReceipt();
  await purchase?.acknowledgePurchase?.();
  expect([requests[1]?.method, requests[1]?.url]).toEqual(['POST', `${PURCHASE_PATH}:acknowledge`]);
});

it('fails when the acknowledgement is refused', async () => {
  const { purchase } = await verifyReceipt({}, { postStatus: 503 });
  await expect(purchase?.acknowledgePurchase?.()).rejects.toThrow('status 503');
});

it('does not acknowledge a purchase twice', async () => {
  const { purchase } = await verifyReceipt({ acknowledgementState: 1 });
  expect(purchase?.acknowledgePurchase).toBeUndefined();
});
