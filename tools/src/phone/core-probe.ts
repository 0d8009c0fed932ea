// Runs on Hermes and on Node, which must print the same.
import { accountsApi } from '@school-safety/core/accounts';
import { deriveDay } from '@school-safety/core/attendance';
import {
  clockTimeOf,
  dayOf,
  daysBetween,
  formatPhone,
  instantOf,
  normalisePhone,
  personName,
  toHttpRequest,
} from '@school-safety/core/common';
import { cutSquare } from '@school-safety/core/face';
import { decodeRoute, encodeRoute, metresFromRoute } from '@school-safety/core/geo';
import { decideMatch, searchOver } from '@school-safety/core/matching';
import { noticesApi } from '@school-safety/core/notices';
import { codeExpiry, tidyDigits } from '@school-safety/core/pickup';

declare const print: (text: string) => void;

const ZONE = 'Asia/Kolkata';
const at = (time: string) => instantOf('2027-01-07', time, ZONE);
const scan = (type: 'entry' | 'exit', time: string) =>
  ({
    clientId: time,
    type,
    source: 'face',
    at: at(time),
    gateId: 'main',
    confirmed: false,
    undoes: null,
  }) as const;
const route = [
  { lat: 28.6139, lng: 77.209 },
  { lat: 28.62, lng: 77.22 },
];
const search = searchOver(
  ['Zoë Nair', 'आरव शर्मा', 'অনন্যা দাস'].map(name => ({
    name,
    className: '5-A',
    admissionNo: null,
  })),
);
const picture = {
  data: Uint8Array.from({ length: 64 }, (_, index) => index * 3),
  width: 4,
  height: 4,
  format: 'BGRA',
};
const tilted = { origin: { x: 1, y: 0.5 }, across: { x: 1, y: 0.5 }, down: { x: -0.5, y: 1 } };

const answers = {
  days: [dayOf('2027-01-06T23:30:00Z', ZONE), daysBetween('2028-02-28', '2028-03-01')],
  summerTime: clockTimeOf('2027-07-01T12:00:00Z', 'Europe/London'),
  phones: ['०९८७६५ ४३२१०', '+91-98765-43210', '9.19E+11'].map(normalisePhone),
  formatted: formatPhone('+919876543210'),
  name: personName.safeParse('  Zoe\u0308   Nair ').data,
  refusal: accountsApi.verifyCode.body.safeParse({ phone: '12', code: '' }).error?.issues.length,
  request: toHttpRequest(noticesApi.poll, { query: { wait: 8 } }),
  day: deriveDay(
    [scan('exit', '14:05'), scan('entry', '08:20'), scan('entry', '08:21')],
    { open: true, lateAt: at('08:15'), absentAt: at('09:00') },
    at('18:00'),
  ),
  twins: decideMatch([{ score: 0.91 }, { score: 0.89 }], 0.8),
  found: ['zoe', 'शर्मा', 'অনন্যা', '5a'].map(typed => search(typed).length),
  code: [tidyDigits('১২৩ ৪৫৬'), codeExpiry(at('23:00'), ZONE)],
  offRoute: Math.round(
    metresFromRoute({ lat: 28.61, lng: 77.22 }, decodeRoute(encodeRoute(route))),
  ),
  pixels: Array.from(cutSquare(picture, tilted, 2)),
};

Object.entries(answers).forEach(answer => print(JSON.stringify(answer)));
