export * from './fields';
export * from './geometry';
