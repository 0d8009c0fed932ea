export * from './api';
export * from './codes';
export * from './collectors';
export * from './offline';
export * from './problems';
export * from './schemas';
export * from './states';
