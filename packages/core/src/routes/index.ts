export * from './route';
export * from './routePosition';
