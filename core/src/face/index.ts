export * from './advice';
export * from './align';
export * from './inspect';
export * from './picture';
export * from './quality';
export * from './tracker';
export * from './vector';
