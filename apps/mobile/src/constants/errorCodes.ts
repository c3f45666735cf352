/** The device is offline, the server is unreachable, or the request timed out. */
export const NO_CONNECTION = 'no_connection';
/** The response did not match its schema, or the failure has no code. */
export const UNEXPECTED_ERROR = 'unexpected_error';
/** The location permission is missing. */
export const LOCATION_DENIED = 'location_denied';
/** The location permission is granted, but the fix failed. */
export const LOCATION_UNAVAILABLE = 'location_unavailable';
/** Device storage could not be read or written. */
export const STORAGE_UNAVAILABLE = 'storage_unavailable';
