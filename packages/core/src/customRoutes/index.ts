export * from './buildCustomRoute';
export * from './customRoute';
