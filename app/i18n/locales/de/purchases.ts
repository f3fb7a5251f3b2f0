import type * as en from '../en';

export const purchases: typeof en.purchases = {};
