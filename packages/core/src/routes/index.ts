export * from './contactDetails';
export * from './forecast';
export * from './hostels';
export * from './route';
export * from './routePosition';
export * from './stageNotes';
