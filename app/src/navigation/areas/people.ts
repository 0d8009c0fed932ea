import type { StudentGap } from '@school-safety/core/students';
import { Users } from 'lucide-react-native';
import { PickupListScreen } from '../../screens/people/PickupListScreen';
import { StudentProfileScreen } from '../../screens/people/StudentProfileScreen';
import { StudentsScreen } from '../../screens/people/StudentsScreen';
import type { Area } from '../area';

export type PeopleRoutes = {
  Students: { missing?: StudentGap; classId?: string } | undefined;
  StudentProfile: { studentId: string };
  PickupList: { studentId: string };
};

export const peopleArea: Area = {
  screens: {
    Students: StudentsScreen,
    StudentProfile: StudentProfileScreen,
    PickupList: PickupListScreen,
  },
  shortcuts: [
    {
      route: 'Students',
      label: 'people:students.title',
      icon: Users,
      group: 'office',
      roles: ['admin', 'teacher'],
    },
  ],
};
