export * from './errorResponse';
export * from './httpHeaders';
export * from './language';
export * from './primitives';
