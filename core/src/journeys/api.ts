import { z } from 'zod';
import { clientId, endpoint, id, instant } from '../common';
import { MAX_CONTACTS } from '../contacts';
import { fix, latitude, longitude, ping } from '../geo';
import { CONCERNS } from './checks';
import { routePolyline } from './route';

/** `overdue` means that a check is waiting for the traveller's answer, whatever its concern. */
export const JOURNEY_STATES = ['active', 'overdue', 'arrived', 'escalated'] as const;
export type JourneyState = (typeof JOURNEY_STATES)[number];

/** Every place in it is null once the journey has ended. */
export const journey = z.object({
  id,
  state: z.enum(JOURNEY_STATES),
  mine: z.boolean(),
  travellerName: z.string().nullable(),
  destLat: latitude.nullable(),
  destLng: longitude.nullable(),
  routePolyline: z.string().nullable(),
  location: fix.nullable(),
  expectedArrival: instant,
  check: z.object({ concern: z.enum(CONCERNS), confirmBy: instant }).nullable(),
  /** Ids of trusted contacts, for the traveller alone. */
  sharedWith: z.array(id),
  /** The SOS that the journey escalated to. */
  alertId: id.nullable(),
});
export type Journey = z.infer<typeof journey>;

const params = z.object({ journeyId: id });

export const journeysApi = {
  start: endpoint({
    method: 'POST',
    path: '/journeys',
    summary: 'Start a journey along a route that ends at its destination',
    body: z.object({
      clientId: clientId.optional(),
      routePolyline,
      expectedArrival: instant,
      sharedWith: z.array(id).max(MAX_CONTACTS).default([]),
    }),
    response: journey,
  }),
  list: endpoint({
    method: 'GET',
    path: '/journeys',
    summary: 'List the journeys under way: the own one, and those shared with the caller',
    response: z.object({ journeys: z.array(journey) }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/journeys/:journeyId',
    summary: 'Read a journey, with its live location while it is under way',
    params,
    response: journey,
  }),
  ping: endpoint({
    method: 'POST',
    path: '/journeys/:journeyId/pings',
    summary: 'Add a location to the own journey',
    params,
    body: ping,
    response: journey,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/journeys/:journeyId/confirm',
    summary: 'Answer a check: all is well',
    params,
    response: journey,
  }),
  arrive: endpoint({
    method: 'POST',
    path: '/journeys/:journeyId/arrive',
    summary: 'End the journey and all sharing of its location',
    params,
    response: journey,
  }),
};
