export const PICKED_SIDE = 640;

export interface PickedPhoto {
  /** For the API's photo fields. */
  base64: string;
  /** For showing it. */
  uri: string;
}
