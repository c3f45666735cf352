export * from './common';
export * from './fares';
export * from './geometry';
export * from './ticketing';
export * from './time';
export * from './transit';
