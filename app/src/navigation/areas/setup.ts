import { SlidersHorizontal } from 'lucide-react-native';
import { BatchesScreen } from '../../screens/setup/BatchesScreen';
import { ClassesScreen } from '../../screens/setup/ClassesScreen';
import { CreateSchoolScreen } from '../../screens/setup/CreateSchoolScreen';
import { GatesScreen } from '../../screens/setup/GatesScreen';
import { JoinSchoolScreen } from '../../screens/setup/JoinSchoolScreen';
import { SchoolDetailsScreen } from '../../screens/setup/SchoolDetailsScreen';
import { SchoolSetupScreen } from '../../screens/setup/SchoolSetupScreen';
import { StaffScreen } from '../../screens/setup/StaffScreen';
import type { Area } from '../area';

export type SetupRoutes = {
  JoinSchool: undefined;
  CreateSchool: undefined;
  SchoolSetup: undefined;
  SchoolDetails: undefined;
  Gates: undefined;
  Classes: undefined;
  Batches: undefined;
  Staff: undefined;
};

export const setupArea: Area = {
  screens: {
    Batches: BatchesScreen,
    Classes: ClassesScreen,
    CreateSchool: CreateSchoolScreen,
    Gates: GatesScreen,
    JoinSchool: JoinSchoolScreen,
    SchoolDetails: SchoolDetailsScreen,
    SchoolSetup: SchoolSetupScreen,
    Staff: StaffScreen,
  },
  shortcuts: [
    {
      route: 'SchoolSetup',
      label: 'setup:title',
      icon: SlidersHorizontal,
      group: 'office',
      roles: ['admin'],
      onHomeFor: ['admin'],
    },
  ],
};
