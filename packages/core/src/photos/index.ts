export * from './jpeg';
export * from './mediaFile';
export * from './passport';
export * from './photo';
export * from './photoGrid';
export * from './photoPlacement';
export * from './stamp';
