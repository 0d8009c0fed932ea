export * from './api';
export * from './calendar';
export * from './calendar-api';
export * from './day';
export * from './events-api';
export * from './news';
export * from './problems';
export * from './watch';
