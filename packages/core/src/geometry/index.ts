export * from './coordinates';
export * from './projection';
export * from './routeLine';
