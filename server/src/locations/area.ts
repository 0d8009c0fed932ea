import type { Bounds } from '@school-safety/core/geo';
import { sql } from 'kysely';

/** A condition for any query with one `lat` and one `lng` column. */
export const within = ({ south, west, north, east }: Bounds) =>
  sql<boolean>`(lat between ${south} and ${north} and lng between ${west} and ${east})`;
