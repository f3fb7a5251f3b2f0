import type * as en from '../en';

export const walk: typeof en.walk = {};
