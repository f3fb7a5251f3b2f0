import type { ReceiptVerifier } from '../../functions/src/purchases/ReceiptVerifier';

const STATUSES = ['purchased', 'pending', 'cancelled', 'refunded'] as const;

/** Reads the status from a token's prefix, as in `refunded-123`. Any other token is forged. */
export function createFakeReceiptVerifier(): ReceiptVerifier {
  return {
    verifyReceipt({ token }) {
      const status = STATUSES.find((candidate) => token.startsWith(`${candidate}-`));
      return Promise.resolve(status ? { purchaseId: token, status } : null);
    },
  };
}
