import type { Generated } from 'kysely';

export interface LocationTables {
  locationPings: {
    /** The order of arrival. */
    position: Generated<number>;
    alertId: string | null;
    journeyId: string | null;
    lat: number;
    lng: number;
    accuracy: number;
    at: Date;
  };
}
