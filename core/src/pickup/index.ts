export * from './api';
export * from './codes';
export * from './collectors';
export * from './offline';
export * from './problems';
export * from './release-time';
export * from './schemas';
export * from './states';
