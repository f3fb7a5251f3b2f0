export * from './connectCode';
export * from './connection';
export * from './messageHistory';
export * from './moderation';
