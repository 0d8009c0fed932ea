export { id as FACE_MODEL_ID } from '../../../face-model/manifest.json';
