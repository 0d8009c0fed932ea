import type { ReportCategory } from '@school-safety/core/places';
import type { Generated } from 'kysely';

export interface PlaceTables {
  unsafeReports: {
    id: Generated<string>;
    userId: string;
    clientId: string | null;
    lat: number;
    lng: number;
    category: ReportCategory;
    note: string;
    createdAt: Date;
    expiresAt: Date;
  };
}
