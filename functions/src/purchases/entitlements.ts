import { createRefusal, receiptSchema, userSchema, type Receipt } from '@vieira/core';
import { union } from 'es-toolkit';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import type { FunctionServices } from '../FunctionServices';

/** A document of `purchases`. It binds one store purchase to one account. */
export const purchaseBindingSchema = receiptSchema.extend({ ownerId: z.string() });

/** Binds the purchase to `userId` and returns that user's entitlements. It is idempotent. */
export function grantEntitlement(
  { firestore, clock }: FunctionServices,
  bindingReference: DocumentReference,
  userId: string,
  receipt: Receipt,
): Promise<string[]> {
  return firestore.runTransaction(async (transaction) => {
    const binding = await transaction.get(bindingReference);
    const user = await transaction.get(firestore.collection('users').doc(userId));
    if (!binding.exists) {
      transaction.create(binding.ref, { ...receipt, ownerId: userId, grantedAt: clock.getTime() });
    } else if (binding.get('ownerId') !== userId) {
      throw createRefusal('receiptInUse', `Purchase ${binding.id} is bound to another account`);
    } else if (binding.get('productId') !== receipt.productId) {
      throw createRefusal('invalidReceipt', `Purchase ${binding.id} is not ${receipt.productId}`);
    }
    const entitlements = union(userSchema.parse(user.data()).entitlements, [receipt.productId]);
    transaction.update(user.ref, { entitlements });
    return entitlements;
  });
}

/** Removes the binding, and its entitlement unless the owner bought the product a second time. */
export function revokeEntitlement(
  { firestore }: FunctionServices,
  bindingReference: DocumentReference,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const binding = await transaction.get(bindingReference);
    if (!binding.exists) return;
    const { ownerId, productId } = purchaseBindingSchema.parse(binding.data());
    const productBindings = await transaction.get(
      bindingReference.parent.where('ownerId', '==', ownerId).where('productId', '==', productId),
    );
    transaction.delete(bindingReference);
    if (productBindings.size > 1) return;
    transaction.update(firestore.collection('users').doc(ownerId), {
      entitlements: FieldValue.arrayRemove(productId),
    });
  });
}
