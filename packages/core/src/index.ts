export * from './common';
export * from './fares';
export * from './time';
export * from './transit';
