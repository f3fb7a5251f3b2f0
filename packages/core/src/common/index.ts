export * from './AppError';
export * from './callable';
export * from './formatter';
export * from './language';
export * from './ownedRecord';
export * from './palette';
export * from './text';
export * from './time';
