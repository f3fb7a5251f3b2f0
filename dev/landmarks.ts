import type { Coordinates } from '@vieira/core';

export const SARRIA: Coordinates = [-7.4143, 42.7776];
/** Far from every catalog route. */
export const MADRID: Coordinates = [-3.704, 40.417];
