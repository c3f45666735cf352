/** Response header with the server's clock in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'server-time';
