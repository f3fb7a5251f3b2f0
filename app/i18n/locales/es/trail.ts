import type * as en from '../en';

export const trail: typeof en.trail = {};
