export * from '../tracking';
export * from './stageLog';
export * from './walk';
export * from './walkTotals';
