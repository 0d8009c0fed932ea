import { Platform } from 'react-native';
import { isUnreachable } from '../api';
import { send } from '../api/http-client';
import { openStore } from '../storage/stores';

// In characters. A browser's local storage holds about five million, and unsent work shares it.
const BUDGET = Platform.OS === 'web' ? 1_500_000 : 100_000_000;
const PARALLEL_DOWNLOADS = 3;
const INDEX = 'index';

const photos = openStore('photos');
const downloads = new Map<string, Promise<string>>();

/** The size of each kept photo, oldest first. */
const sizes = new Map<string, number>(JSON.parse(photos.getString(INDEX) ?? '[]'));
let used = [...sizes.values()].reduce((sum, size) => sum + size, 0);
let wipes = 0;
let indexTimer: ReturnType<typeof setTimeout> | undefined;

function saveIndexSoon() {
  // One write for a burst of photos, since the index grows with their number.
  indexTimer ??= setTimeout(() => {
    indexTimer = undefined;
    photos.set(INDEX, JSON.stringify([...sizes]));
  }, 1000);
}

function drop(photoUrl: string) {
  photos.remove(photoUrl);
  used -= sizes.get(photoUrl) ?? 0;
  sizes.delete(photoUrl);
  downloads.delete(photoUrl);
  saveIndexSoon();
}

function keep(photoUrl: string, dataUri: string) {
  for (const oldest of sizes.keys()) {
    if (used + dataUri.length <= BUDGET) {
      break;
    }
    drop(oldest);
  }
  photos.set(photoUrl, dataUri);
  sizes.set(photoUrl, dataUri.length);
  used += dataUri.length;
  saveIndexSoon();
}

export const cachedPhoto = (photoUrl: string): string | undefined => photos.getString(photoUrl);

/** A photo as a data URI. Its path never changes its content, so a kept copy is always right. */
export async function loadPhoto(photoUrl: string): Promise<string> {
  const known = cachedPhoto(photoUrl) ?? downloads.get(photoUrl);
  if (known) {
    return known;
  }
  const download = send<{ dataUri: string }>({ method: 'GET', url: photoUrl })
    .then(({ dataUri }) => {
      const droppedMeanwhile = !downloads.has(photoUrl);
      if (!droppedMeanwhile) {
        keep(photoUrl, dataUri);
      }
      return dataUri;
    })
    .finally(() => downloads.delete(photoUrl));
  downloads.set(photoUrl, download);
  return download;
}

/** Fetches photos for use without a network, the most needed first. It never throws. */
export async function prefetchPhotos(
  photoUrls: readonly (string | null | undefined)[],
): Promise<void> {
  const waiting = photoUrls.filter(url => url && !photos.contains(url)).reverse();
  // Past the budget, later photos would only push out the earlier ones.
  let room = BUDGET * 0.9 - photoUrls.reduce((sum, url) => sum + (sizes.get(url ?? '') ?? 0), 0);
  const wipesAtStart = wipes;
  async function work() {
    for (let url = waiting.pop(); url && room > 0 && wipes === wipesAtStart; url = waiting.pop()) {
      try {
        const { length } = await loadPhoto(url);
        room -= length;
      } catch (error) {
        if (isUnreachable(error)) {
          return;
        }
      }
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, work));
}

/** Deletes the photos that a list named last time and names no longer, as after a withdrawn consent. */
export function dropUnlistedPhotos(list: 'roster' | 'pickup', photoUrls: (string | null)[]): void {
  const key = `listed:${list}`;
  const listed = new Set(photoUrls);
  const before: (string | null)[] = JSON.parse(photos.getString(key) ?? '[]');
  before.forEach(url => url && !listed.has(url) && drop(url));
  photos.set(key, JSON.stringify([...listed]));
}

export function forgetPhotos(): void {
  wipes++;
  downloads.clear();
  sizes.clear();
  used = 0;
  photos.clearAll();
}
