export * from './hostels';
export * from './route';
export * from './routePosition';
