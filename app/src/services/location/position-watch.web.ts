import { SECOND } from '@school-safety/core/common';
import type { Reading } from './reading';

/** A browser's watch is silent while the place stays the same, so this asks at an interval. */
export function watchPosition(onReading: (reading: Reading) => void): () => void {
  const read = () =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => onReading({ coords, timestamp: Date.now() }),
      () => {},
      { enableHighAccuracy: true, timeout: 2 * SECOND },
    );
  read();
  const timer = setInterval(read, 2 * SECOND);
  return () => clearInterval(timer);
}
