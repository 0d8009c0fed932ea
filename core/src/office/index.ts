export * from './api';
export * from './audit-topics';
export * from './register';
