import type { AccountTables } from '../../accounts/tables';
import type { AuditTables } from '../../audit/tables';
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
  & AuditTables
  & GuardianTables
  & HostingTables
  & PhotoTables
  & PickupTables
  & RosterTables
  & SchoolTables
  & StudentTables;
