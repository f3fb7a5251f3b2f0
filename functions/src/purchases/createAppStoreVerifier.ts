import { SignJWT } from 'jose';
import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';
import type { GetSetting } from '../common/settings';
import type { ReceiptVerifier } from './ReceiptVerifier';
import { requestStore } from './requestStore';
import { verifyAppleSignature } from './verifyAppleSignature';

const TRANSACTION_NOT_FOUND = 4040010;
const INVALID_TRANSACTION_ID = 4000006;

const responseSchema = z.object({ signedTransactionInfo: z.string() });
const unknownTransactionSchema = z.object({
  errorCode: z.literal([TRANSACTION_NOT_FOUND, INVALID_TRANSACTION_ID]),
});
const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  type: z.string(),
  originalTransactionId: z.string(),
  revocationDate: z.number().optional(),
});

interface AppStoreOptions {
  getSetting: GetSetting;
  productionUrl: string;
  sandboxUrl: string;
  /** SHA-256 fingerprint of the trusted root certificate. */
  rootFingerprint: string;
}

export function createAppStoreVerifier(options: AppStoreOptions): ReceiptVerifier {
  const { getSetting, productionUrl, sandboxUrl, rootFingerprint } = options;

  function createBearerToken(): Promise<string> {
    return new SignJWT({ bid: getSetting('APP_BUNDLE_ID') })
      .setProtectedHeader({ alg: 'ES256', typ: 'JWT', kid: getSetting('APP_STORE_KEY_ID') })
      .setIssuer(getSetting('APP_STORE_ISSUER_ID'))
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(createPrivateKey(getSetting('APP_STORE_PRIVATE_KEY')));
  }

  async function fetchSignedTransaction(baseUrl: string, id: string): Promise<string | null> {
    const url = `${baseUrl}/inApps/v1/transactions/${id}`;
    const response = await requestStore('GET', url, await createBearerToken());
    const body: unknown = await response.json().catch(() => null);
    if (response.ok) return responseSchema.parse(body).signedTransactionInfo;
    if (unknownTransactionSchema.safeParse(body).success) return null;
    throw new Error(`The App Store at ${baseUrl} responded with status ${response.status}`);
  }

  return {
    async verifyReceipt({ productId, token }) {
      // App Review and TestFlight buy in the sandbox with the production build.
      const jws =
        (await fetchSignedTransaction(productionUrl, token)) ??
        (await fetchSignedTransaction(sandboxUrl, token));
      if (jws === null) return null;

      const transaction = transactionSchema.parse(await verifyAppleSignature(jws, rootFingerprint));
      const isExpectedProduct =
        transaction.bundleId === getSetting('APP_BUNDLE_ID') &&
        transaction.productId === productId &&
        transaction.type === 'Non-Consumable';
      if (!isExpectedProduct) return null;
      return {
        purchaseId: transaction.originalTransactionId,
        status: transaction.revocationDate === undefined ? 'purchased' : 'refunded',
      };
    },
  };
}
