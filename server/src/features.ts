import { accountsFeature } from './accounts/routes';
import { attendanceFeature } from './attendance/routes';
import { facesFeature } from './faces/routes';
import { alertsFeature } from './alerts/routes';
import { contactsFeature } from './contacts/routes';
import { journeysFeature } from './journeys/routes';
import { messagesFeature } from './messages/routes';
import { placesFeature } from './places/routes';
import { visitorsFeature } from './visitors/routes';
import { volunteersFeature } from './volunteers/routes';
import { guardiansFeature } from './guardians/routes';
import { noticesFeature } from './notices/routes';
import { officeFeature } from './office/routes';
import { photosFeature } from './photos/routes';
import { pickupFeature } from './pickup/routes';
import type { Feature } from './platform/feature';
import { platformFeature } from './platform/routes';
import { privacyFeature } from './privacy/routes';
import { rosterFeature } from './roster/routes';
import { schoolsFeature } from './schools/routes';
import { studentsFeature } from './students/routes';

export const features: Feature[] = [
  platformFeature,
  accountsFeature,
  schoolsFeature,
  studentsFeature,
  guardiansFeature,
  rosterFeature,
  officeFeature,
  attendanceFeature,
  facesFeature,
  photosFeature,
  noticesFeature,
  privacyFeature,
  alertsFeature,
  contactsFeature,
  journeysFeature,
  messagesFeature,
  placesFeature,
  visitorsFeature,
  volunteersFeature,
  pickupFeature,
];
