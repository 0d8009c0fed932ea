import type { Me } from '@school-safety/core/accounts';
import type { Area, ForRoles } from './area';
import { accountArea } from './areas/account';
import { attendanceArea } from './areas/attendance';
import { gateArea } from './areas/gate';
import { officeArea } from './areas/office';
import { peopleArea } from './areas/people';
import { pickupArea } from './areas/pickup';
import { safetyArea } from './areas/safety';
import { setupArea } from './areas/setup';

// Read on demand, because Home is both a screen of an area and a reader of them all.
const areas = (): Area[] => [
  gateArea,
  pickupArea,
  attendanceArea,
  peopleArea,
  officeArea,
  setupArea,
  safetyArea,
  accountArea,
];

const isFor =
  (user: Me) =>
  ({ roles }: ForRoles) =>
    !roles || roles.some(role => user.roles.includes(role));

export const allScreens = (): Area['screens'] =>
  Object.assign({}, ...areas().map(area => area.screens));

export const shortcutsFor = (user: Me) =>
  areas()
    .flatMap(area => area.shortcuts ?? [])
    .filter(isFor(user));

export const homeSectionsFor = (user: Me) =>
  areas()
    .flatMap(area => area.homeSections ?? [])
    .filter(isFor(user))
    .sort((first, second) => first.order - second.order);

export const backgroundTasks = () => areas().flatMap(area => area.backgroundTasks ?? []);
