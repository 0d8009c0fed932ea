import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MAX_PHOTO_BYTES, after, commonProblems } from '@school-safety/core/common';
import sharp from 'sharp';
import type { Reader } from '../platform/context';
import type { Sweep } from '../platform/feature';
import type { RouteOptions } from '../platform/http/route';
import { anyOf } from '../platform/sql';
import type { PhotoOwners } from './tables';

const MAX_PIXELS = 52_000_000;
const LONGEST_SIDE = { small: 256, large: 512 };
// Pickup codes and gates' offline lists made before a change still show the old photo.
const RETIRED_PHOTO_LIFE = 2 * DAY;

/** Options for a route whose body holds a photo. */
export const PHOTO_ROUTE: RouteOptions = {
  bodyLimit: 1.5 * MAX_PHOTO_BYTES,
  limit: { count: 1000, windowMs: HOUR },
};

const FORMATS = ['Jpeg', 'Png', 'Webp'];
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: FORMATS.flatMap(format =>
    ['Buffer', 'File'].map(from => `VipsForeignLoad${format}${from}`),
  ),
});

/** Decodes an upload and encodes it afresh, which drops its metadata. Call it before `transact`. */
export async function preparePhoto(
  base64: string,
  size: keyof typeof LONGEST_SIDE,
): Promise<Buffer> {
  try {
    return await sharp(Buffer.from(base64, 'base64'), { limitInputPixels: MAX_PIXELS })
      .autoOrient()
      .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 75 })
      .toBuffer();
  } catch {
    throw commonProblems.invalid_photo();
  }
}

export async function savePhoto(
  { db, keys }: Reader,
  jpeg: Buffer,
  terms: Partial<PhotoOwners & { expiresAt: Date }>,
): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto('photos')
    .values({ id, sealedJpeg: keys.seal(jpeg, id), ...terms })
    .execute();
  return id;
}

export const photoUrlOf = (photoId: string | null): string | null =>
  photoId && `/photos/${photoId}`;

const present = (photoIds: (string | null)[]) => anyOf(photoIds.filter(id => id !== null));

export async function deletePhotos({ db }: Reader, photoIds: (string | null)[]): Promise<void> {
  await db.deleteFrom('photos').where('id', '=', present(photoIds)).execute();
}

/** Lets photos that are no longer on file expire. */
export async function retirePhotos(
  { db, now }: Reader,
  photoIds: (string | null)[],
): Promise<void> {
  await db
    .updateTable('photos')
    .set({ expiresAt: after(now, RETIRED_PHOTO_LIFE) })
    .where('id', '=', present(photoIds))
    .execute();
}

export const photoExpiry: Sweep = {
  name: 'expire photos',
  everyMs: HOUR,
  run: ({ db, clock }) => db.deleteFrom('photos').where('expiresAt', '<=', clock.now()).execute(),
};
