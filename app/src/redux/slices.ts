export { preferences } from './preferences-slice';
export { session } from './session-slice';
