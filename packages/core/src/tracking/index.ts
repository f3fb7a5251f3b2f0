export * from './locationFix';
export * from './trackEncoding';
export * from './tracker';
