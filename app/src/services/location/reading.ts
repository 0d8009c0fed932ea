export interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number };
  /** By the phone's clock. */
  timestamp: number;
}
