/** Why a picture is not good enough. The app words each code as what to do about it. */
export const FACE_ADVICE = [
  'no_face',
  'several_faces',
  'too_small',
  'cut_off',
  'turned_away',
  'too_dark',
  'too_bright',
  'blurred',
] as const;
export type FaceAdvice = (typeof FACE_ADVICE)[number];
