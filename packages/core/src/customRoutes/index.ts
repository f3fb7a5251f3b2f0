export * from './buildCustomRoute';
export * from './customRoute';
export * from './gpx';
export { parseGpx, type ParsedGpx } from './parseGpx';
