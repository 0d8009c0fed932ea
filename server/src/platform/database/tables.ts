import type { AccountTables } from '../../accounts/tables';
import type { AlertTables } from '../../alerts/tables';
import type { ContactTables } from '../../contacts/tables';
import type { JourneyTables } from '../../journeys/tables';
import type { LocationTables } from '../../locations/tables';
import type { MessageTables } from '../../messages/tables';
import type { PlaceTables } from '../../places/tables';
import type { VisitorTables } from '../../visitors/tables';
import type { VolunteerTables } from '../../volunteers/tables';
import type { AttendanceTables } from '../../attendance/tables';
import type { AuditTables } from '../../audit/tables';
import type { FaceTables } from '../../faces/tables';
import type { GuardianTables } from '../../guardians/tables';
import type { HostingTables } from '../../hosting/tables';
import type { PhotoTables } from '../../photos/tables';
import type { PickupTables } from '../../pickup/tables';
import type { RosterTables } from '../../roster/tables';
import type { SchoolTables } from '../../schools/tables';
import type { StudentTables } from '../../students/tables';
import type { PlatformTables } from '../tables';

// prettier-ignore
export type Tables = PlatformTables
  & AccountTables
  & AlertTables
  & ContactTables
  & JourneyTables
  & LocationTables
  & MessageTables
  & PlaceTables
  & VisitorTables
  & VolunteerTables
  & AttendanceTables
  & AuditTables
  & FaceTables
  & GuardianTables
  & HostingTables
  & PhotoTables
  & PickupTables
  & RosterTables
  & SchoolTables
  & StudentTables;
