export * from './accountDeletion';
export * from './credentials';
export * from './entitlements';
export * from './legalPages';
export * from './purchases';
export * from './signInCode';
export * from './user';
