import { HOUR } from '@school-safety/core/common';
import type { FaceSample } from '@school-safety/core/face';
import { Gallery, type Candidate, type Template } from '@school-safety/core/matching';
import { LRUCache } from 'lru-cache';
import type { Reader } from '../platform/context';
import type { Keys } from '../platform/keys';
import { anyOf, chunksOf } from '../platform/sql';
import { openTemplate } from './templates';

/** Each takes about a kilobyte. Beyond this, the schools that scanned least recently make room. */
const MOST_FACES_IN_MEMORY = 150_000;
const OPENED_AT_A_TIME = 100;

export interface TemplateListing {
  id: string;
  ownerId: string;
  modelId: string;
}

/** One school's students, or its guardians, decrypted and ready to match. */
export interface FaceIndex {
  version: number;
  /** Vectors of different models cannot be compared, so each model has its own gallery. */
  byModel: Map<string, { gallery: Gallery; templateIds: string[] }>;
}

type FaceTable = 'studentFaces' | 'guardianFaces';

// Kept by the keys that opened them, which a transaction shares with its server.
const caches = new WeakMap<Keys, LRUCache<string, FaceIndex>>();

function cacheOf(keys: Keys) {
  const cache =
    caches.get(keys) ??
    new LRUCache<string, FaceIndex>({
      maxSize: MOST_FACES_IN_MEMORY,
      sizeCalculation: ({ byModel }) =>
        [...byModel.values()].reduce((faces, { gallery }) => faces + gallery.size, 1),
      // An idle process must not hold a deleted template for long.
      ttl: HOUR,
      ttlAutopurge: true,
    });
  caches.set(keys, cache);
  return cache;
}

export const cachedIndex = (keys: Keys, table: FaceTable, schoolId: string) =>
  cacheOf(keys).get(`${table} ${schoolId}`);

export const nearestIn = (
  { byModel }: FaceIndex,
  { modelId, vector }: { modelId: FaceSample['modelId']; vector: ArrayLike<number> },
  count: number,
  exceptOwnerId?: string,
): Candidate[] => byModel.get(modelId)?.gallery.nearest(vector, count, exceptOwnerId) ?? [];

function vectorsIn(index: FaceIndex | undefined): Map<string, Float32Array> {
  const vectors = new Map<string, Float32Array>();
  index?.byModel.forEach(({ gallery, templateIds }) =>
    templateIds.forEach((id, row) => vectors.set(id, gallery.vectorAt(row))),
  );
  return vectors;
}

/** Makes the index hold exactly the listed templates, decrypting only those new to it. */
export async function updateIndex(
  { db, keys }: Pick<Reader, 'db' | 'keys'>,
  table: FaceTable,
  schoolId: string,
  listed: TemplateListing[],
  version = 0,
): Promise<FaceIndex> {
  const previous = cachedIndex(keys, table, schoolId);
  const vectors = vectorsIn(previous);
  const missing = listed.filter(({ id }) => !vectors.has(id));
  if (previous?.version === version && missing.length === 0 && listed.length === vectors.size) {
    return previous;
  }

  for (const chunk of chunksOf(missing, OPENED_AT_A_TIME)) {
    const rows = await db
      .selectFrom(table)
      .select(['id', 'sealedVector'])
      .where('id', '=', anyOf(chunk.map(({ id }) => id)))
      .execute();
    const sealed = new Map(rows.map(row => [row.id, row.sealedVector]));
    for (const { id, ownerId } of chunk) {
      const sealedVector = sealed.get(id);
      if (sealedVector) {
        vectors.set(id, openTemplate(keys, ownerId, sealedVector));
      }
    }
  }

  const byModel: FaceIndex['byModel'] = new Map();
  for (const modelId of new Set(listed.map(template => template.modelId))) {
    const templates = listed.flatMap((template): (Template & { id: string })[] => {
      const vector = template.modelId === modelId && vectors.get(template.id);
      return vector ? [{ ...template, vector }] : [];
    });
    byModel.set(modelId, {
      gallery: new Gallery(templates),
      templateIds: templates.map(({ id }) => id),
    });
  }
  const index = { version, byModel };
  cacheOf(keys).set(`${table} ${schoolId}`, index);
  return index;
}
