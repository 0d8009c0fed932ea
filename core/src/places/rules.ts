import { DAY } from '../common';
import { type Point, metresBetween } from '../geo';

export const REPORT_LIFE = 90 * DAY;
export const REPORT_WINDOW = DAY;
export const NEAR_ROUTE_METRES = 300;

const SAME_PLACE_METRES = 100;
const REPORTS_PER_PLACE = 3;

/** `recent` holds the places that this person reported within `REPORT_WINDOW`. */
export const mayReportAgain = (place: Point, recent: Point[]): boolean =>
  recent.filter(other => metresBetween(place, other) <= SAME_PLACE_METRES).length <
  REPORTS_PER_PLACE;
