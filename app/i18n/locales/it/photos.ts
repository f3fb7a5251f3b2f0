import type * as en from '../en';

export const photos: typeof en.photos = {};
