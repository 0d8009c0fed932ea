import { MINUTE, after, clockTimeOf } from '@school-safety/core/common';
import { encodeRoute, type Point } from '@school-safety/core/geo';
import { MAX_WAYPOINTS, arrivalAt } from '@school-safety/core/journeys';
import { useState } from 'react';
import { useContactsQuery } from '../services/safety/contacts-api';
import { useStartJourneyMutation } from '../services/safety/journeys-api';
import { newClientId } from '../utils/client-id';
import { useLiveFix } from './useLiveFix';
import { useNow } from './useNow';
import { usePermission } from './usePermission';
import { useStayAwake } from './useStayAwake';
import { useTimeFormat } from './useTimeFormat';

const USUAL_LENGTH = 30 * MINUTE;

// To about 100 m, so that the jitter of a phone at rest neither moves the map nor searches again.
const roughly = ({ lat, lng }: Point) => ({ lat: +lat.toFixed(3), lng: +lng.toFixed(3) });

/** A journey being planned. The first pin is the destination and later ones are waypoints. */
export function useJourneyPlan() {
  const { timeZone } = useTimeFormat();
  const now = useNow();
  const fix = useLiveFix();
  const here = usePermission('location').state === 'granted' ? fix : null;
  const contacts = useContactsQuery().data?.contacts ?? [];
  const [start, { isLoading, isSuccess, error }] = useStartJourneyMutation();
  const starting = isLoading || isSuccess;
  useStayAwake(starting);
  const [clientId] = useState(newClientId);
  const [[destination, ...waypoints], setPins] = useState<Point[]>([]);
  const [chosenTime, setTime] = useState<string>();
  const [sharedWith, setSharedWith] = useState<string[]>([]);

  const time = chosenTime ?? clockTimeOf(after(now, USUAL_LENGTH), timeZone);
  const arrival = arrivalAt(time, now, timeZone);
  const routeFrom = (from: Point) => destination && [from, ...waypoints, destination];
  const route = here ? routeFrom(here) : undefined;
  const roughStart = here && roughly(here);
  const roughRoute = roughStart && routeFrom(roughStart);

  return {
    ...{ here, roughStart, destination, waypoints, route, contacts, error },
    ...{ time, setTime, arrival, sharedWith, setSharedWith },
    roughPolyline: roughRoute ? encodeRoute(roughRoute) : null,
    starting,
    addPin: (place: Point) => setPins(pins => [...pins, place].slice(0, MAX_WAYPOINTS + 1)),
    undoPin: () => setPins(pins => pins.slice(0, -1)),
    start() {
      if (route) {
        const expectedArrival = arrival.toISOString();
        const routePolyline = encodeRoute(route);
        void start({ body: { clientId, routePolyline, expectedArrival, sharedWith } });
      }
    },
  };
}
