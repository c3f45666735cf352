export * from './common';
export * from './errors';
export * from './format';
export * from './journey';
export * from './planner';
export * from './tabs';
export * from './transit';
