export * from './cartTotals';
export * from './prices';
export * from './serviceDay';
export * from './ticketState';
export * from './validity';
