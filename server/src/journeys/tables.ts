import type { Concern, JourneyState, Progress } from '@school-safety/core/journeys';
import type { Generated, JSONColumnType } from 'kysely';

export interface JourneyTables {
  /** The route, the progress and `dueAt` are null exactly when the journey has ended. */
  journeys: {
    id: Generated<string>;
    userId: string;
    clientId: string | null;
    state: JourneyState;
    routePolyline: string | null;
    progress: JSONColumnType<Progress | null, string, string | null>;
    expectedArrival: Date;
    concern: Concern | null;
    /** When the next check is due or, with a concern, when it must be answered by. */
    dueAt: Date | null;
    alertId: string | null;
    createdAt: Date;
  };
  journeyWatchers: { journeyId: string; userId: string };
}
