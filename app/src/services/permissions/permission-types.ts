export type PermissionName = 'notifications' | 'location' | 'camera';

/** `askable` may still show the system's question; `blocked` is changed only in its settings. */
export type PermissionState = 'granted' | 'askable' | 'blocked';
