// A worker thread does not inherit the TypeScript loader of its parent. The bundle replaces this file.
import { register } from 'tsx/esm/api';

register();
await import('./reading-thread.ts');
