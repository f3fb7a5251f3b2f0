import type * as en from '../en';

export const followers: typeof en.followers = {};
