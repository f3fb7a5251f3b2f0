import type * as en from '../en';

export const stamps: typeof en.stamps = {};
