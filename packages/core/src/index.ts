export * from './common';
export * from './time';
export * from './transit';
