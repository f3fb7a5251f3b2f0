export * from './encouragement';
export * from './followInvite';
