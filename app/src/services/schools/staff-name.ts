import { formatPhone } from '@school-safety/core/common';
import type { StaffMember } from '@school-safety/core/schools';

export const staffName = ({ name, phone }: StaffMember): string => name ?? formatPhone(phone);
