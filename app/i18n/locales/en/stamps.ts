export const stamps = {};
