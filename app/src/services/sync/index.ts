export * from './enqueue';
export * from './sync-runner';
