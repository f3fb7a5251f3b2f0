import * as z from 'zod';
import type { GetSetting } from '../common/settings';
import type { ReceiptVerifier } from './ReceiptVerifier';
import { requestStore } from './requestStore';

const STATUS_BY_PURCHASE_STATE = { 0: 'purchased', 1: 'cancelled', 2: 'pending' } as const;
const UNKNOWN_TOKEN_HTTP_STATUSES = [400, 404, 410];
const NOT_ACKNOWLEDGED = 0;

const purchaseSchema = z.object({
  purchaseState: z.literal([0, 1, 2]),
  acknowledgementState: z.number(),
  productId: z.string().optional(),
});

interface GooglePlayOptions {
  getSetting: GetSetting;
  baseUrl: string;
  getAccessToken: () => Promise<string>;
}

export function createGooglePlayVerifier(options: GooglePlayOptions): ReceiptVerifier {
  const { getSetting, baseUrl, getAccessToken } = options;

  async function sendAcknowledgement(purchaseUrl: string): Promise<void> {
    const response = await requestStore(
      'POST',
      `${purchaseUrl}:acknowledge`,
      await getAccessToken(),
    );
    if (!response.ok) {
      throw new Error(`Google Play refused the acknowledgement with status ${response.status}`);
    }
  }

  return {
    async verifyReceipt({ productId, token }) {
      const appUrl = `${baseUrl}/androidpublisher/v3/applications/${getSetting('APP_BUNDLE_ID')}`;
      const purchaseUrl = `${appUrl}/purchases/products/${productId}/tokens/${token}`;
      const response = await requestStore('GET', purchaseUrl, await getAccessToken());
      if (UNKNOWN_TOKEN_HTTP_STATUSES.includes(response.status)) return null;
      if (!response.ok) throw new Error(`Google Play responded with status ${response.status}`);

      const purchase = purchaseSchema.parse(await response.json());
      if (purchase.productId !== undefined && purchase.productId !== productId) return null;
      return {
        purchaseId: token,
        status: STATUS_BY_PURCHASE_STATE[purchase.purchaseState],
        acknowledgePurchase:
          purchase.acknowledgementState === NOT_ACKNOWLEDGED
            ? () => sendAcknowledgement(purchaseUrl)
            : undefined,
      };
    },
  };
}
