export * from './offlineRegion';
export * from './place';
export * from './placeLocation';
export * from './tiles';
