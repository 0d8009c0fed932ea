export { PlainMap as MapCanvas } from './PlainMap';
