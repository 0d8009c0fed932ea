import { z } from 'zod';
import { clientId, day, endpoint, id, text } from '../common';
import { bounds, point } from '../geo';
import { routePolyline } from '../journeys';

export const REPORT_CATEGORIES = ['poor_lighting', 'harassment', 'isolated', 'other'] as const;
export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

const category = z.enum(REPORT_CATEGORIES, 'required');

/** Gives neither the reporter nor the time of day, which could point to them. */
export const unsafeReport = point.extend({ id, category, note: z.string(), reportedOn: day });
export type UnsafeReport = z.infer<typeof unsafeReport>;

const reports = z.object({ reports: z.array(unsafeReport) });

/** The searches are POSTs so that no place ends up in a URL. */
export const placesApi = {
  report: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report an unsafe spot',
    body: point.extend({ clientId: clientId.optional(), category, note: text(300).default('') }),
    response: unsafeReport,
  }),
  inArea: endpoint({
    method: 'POST',
    path: '/reports/in-area',
    summary: 'List the newest reports in an area',
    body: bounds,
    response: reports,
  }),
  nearRoute: endpoint({
    method: 'POST',
    path: '/reports/near-route',
    summary: 'List the newest reports near a route',
    body: z.object({ routePolyline }),
    response: reports,
  }),
};
