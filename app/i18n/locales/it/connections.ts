import type * as en from '../en';

export const connections: typeof en.connections = {};
