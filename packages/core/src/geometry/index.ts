export * from './coordinates';
export * from './mercator';
export * from './projection';
export * from './routeLine';
