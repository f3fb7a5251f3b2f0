import type * as en from '../en';

export const journal: typeof en.journal = {};
