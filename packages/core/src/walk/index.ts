export * from './stageLog';
export * from './walk';
export * from './walkTotals';
