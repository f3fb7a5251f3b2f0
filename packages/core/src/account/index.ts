export * from './credentials';
export * from './entitlements';
export * from './user';
