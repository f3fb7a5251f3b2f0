import type * as en from '../en';

export const builder: typeof en.builder = {};
