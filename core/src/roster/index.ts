export * from './api';
export { nameKey } from './cells';
export { inClassOrder, readClassName } from './class-names';
export * from './matching';
export * from './plan';
export * from './problems';
export * from './read-roster';
export * from './reading';
