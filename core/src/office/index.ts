export * from './api';
export * from './register';
