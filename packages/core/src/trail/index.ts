export * from './bulletinPost';
export * from './peopleLists';
export * from './presence';
export * from './wordFilter';
