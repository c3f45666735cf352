export * from './calendarDate';
export * from './zonedTime';
