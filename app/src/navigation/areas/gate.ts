import { Camera, ScanFace, ScanSearch } from 'lucide-react-native';
import { GateHomeSection } from '../../components/gate/GateHomeSection';
import { SyncTask } from '../../components/sync/SyncTask';
import { EnrolmentScreen } from '../../screens/faces/EnrolmentScreen';
import { FaceHealthScreen } from '../../screens/faces/FaceHealthScreen';
import { OwnFaceScreen } from '../../screens/faces/OwnFaceScreen';
import { ScannerScreen } from '../../screens/gate/ScannerScreen';
import type { Area } from '../area';

export type GateRoutes = {
  Scanner: undefined;
  Enrolment: { studentId?: string; classId?: string } | undefined;
  FaceHealth: undefined;
  OwnFace: undefined;
};

export const gateArea: Area = {
  screens: {
    Scanner: ScannerScreen,
    Enrolment: EnrolmentScreen,
    FaceHealth: FaceHealthScreen,
    OwnFace: OwnFaceScreen,
  },
  shortcuts: [
    {
      route: 'Scanner',
      label: 'common:tabs.Scanner',
      icon: ScanFace,
      group: 'day',
      roles: ['admin'],
      onHomeFor: ['admin'],
    },
    {
      route: 'Enrolment',
      label: 'faces:enrol.title',
      icon: Camera,
      group: 'office',
      roles: ['admin'],
    },
    {
      route: 'FaceHealth',
      label: 'faces:health.title',
      icon: ScanSearch,
      group: 'office',
      roles: ['admin'],
    },
    {
      route: 'OwnFace',
      label: 'faces:own.title',
      icon: ScanFace,
      group: 'account',
      roles: ['parent'],
    },
  ],
  homeSections: [{ order: 20, roles: ['security'], component: GateHomeSection }],
  backgroundTasks: [SyncTask],
};
