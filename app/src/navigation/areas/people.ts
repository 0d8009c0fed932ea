import type { Area } from '../area';

export type PeopleRoutes = {
  Students: { missing?: 'guardian' | 'consent' | 'face' | 'batch'; classId?: string } | undefined;
  StudentProfile: { studentId: string };
  PickupList: { studentId: string };
};

export const peopleArea: Area = {
  screens: {},
};
