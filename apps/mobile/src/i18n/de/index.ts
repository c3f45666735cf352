export * from './common';
export * from './errors';
export * from './format';
export * from './tabs';
export * from './transit';
