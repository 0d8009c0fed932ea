export * from './base-api';
export * from './describe-error';
export * from './failure';
export { callApi } from './http-client';
