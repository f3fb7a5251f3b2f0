import type * as en from '../en';

export const routes: typeof en.routes = {};
