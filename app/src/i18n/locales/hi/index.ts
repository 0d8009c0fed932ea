export { default as common } from './common.json';
export { default as account } from './account.json';
export { default as camera } from './camera.json';
export { default as people } from './people.json';
export { default as gate } from './gate.json';
export { default as setup } from './setup.json';
export { default as office } from './office.json';
export { default as faces } from './faces.json';
