import { GoogleAuth } from 'google-auth-library';
import type { GetSetting } from '../common/settings';
import { createAppStoreVerifier } from './createAppStoreVerifier';
import { createGooglePlayVerifier } from './createGooglePlayVerifier';
import type { ReceiptVerifier } from './ReceiptVerifier';

const APPLE_ROOT_CA_G3_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

export function createStoreReceiptVerifier({
  getSetting,
}: {
  getSetting: GetSetting;
}): ReceiptVerifier {
  const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  const verifiers = {
    appStore: createAppStoreVerifier({
      getSetting,
      productionUrl: 'https://api.storekit.apple.com',
      sandboxUrl: 'https://api.storekit-sandbox.apple.com',
      rootFingerprint: APPLE_ROOT_CA_G3_FINGERPRINT,
    }),
    googlePlay: createGooglePlayVerifier({
      getSetting,
      baseUrl: 'https://androidpublisher.googleapis.com',
      async getAccessToken() {
        const accessToken = await googleAuth.getAccessToken();
        if (!accessToken) throw new Error('The service account returned no access token');
        return accessToken;
      },
    }),
  };
  return { verifyReceipt: (receipt) => verifiers[receipt.store].verifyReceipt(receipt) };
}
