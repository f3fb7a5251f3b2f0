export * from './locationFix';
export * from './trackEncoding';
