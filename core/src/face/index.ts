export * from './advice';
export * from './vector';
