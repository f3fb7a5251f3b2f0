export const offlineMaps = {};
