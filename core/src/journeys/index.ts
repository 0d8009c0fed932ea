export * from './api';
export * from './checks';
export * from './problems';
export * from './route';
