export * from './photo';
export * from './stamp';
