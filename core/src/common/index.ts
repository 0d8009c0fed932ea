export * from './access';
export * from './endpoint';
export * from './fields';
export * from './grouping';
export * from './phone';
export * from './problem';
export * from './time';
