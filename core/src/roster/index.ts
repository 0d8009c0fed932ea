export { nameKey } from './cells';
export { classKey, compareClassNames, readClassName } from './class-names';
export * from './problems';
export * from './read-roster';
export * from './reading';
