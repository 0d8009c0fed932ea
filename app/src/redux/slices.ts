export { preferences } from './preferences-slice';
export { session } from './session-slice';
export { gate } from './gate-slice';
export { sync } from './sync-slice';
export { outgoingAlerts } from './outgoing-alerts-slice';
