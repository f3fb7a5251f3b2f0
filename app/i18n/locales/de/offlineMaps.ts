import type * as en from '../en';

export const offlineMaps: typeof en.offlineMaps = {};
