export * from './encouragement';
export * from './followInvite';
export * from './followStatus';
export * from './push';
