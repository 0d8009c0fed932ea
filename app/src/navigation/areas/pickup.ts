import { DoorOpen, QrCode, ShieldAlert, ShieldCheck } from 'lucide-react-native';
import { PickupHomeSection } from '../../components/pickup/family/PickupHomeSection';
import { GateListTask } from '../../components/pickup/GateListTask';
import { BoardScreen } from '../../screens/pickup/BoardScreen';
import { PickupCodeScreen } from '../../screens/pickup/PickupCodeScreen';
import { PickupHistoryScreen } from '../../screens/pickup/PickupHistoryScreen';
import { VerifyPickupScreen } from '../../screens/pickup/VerifyPickupScreen';
import type { Area } from '../area';

export type PickupRoutes = {
  Board: undefined;
  VerifyPickup: undefined;
  PickupCode: { studentId: string } | undefined;
  PickupHistory: { studentId: string } | undefined;
};

export const pickupArea: Area = {
  screens: {
    Board: BoardScreen,
    VerifyPickup: VerifyPickupScreen,
    PickupCode: PickupCodeScreen,
    PickupHistory: PickupHistoryScreen,
  },
  shortcuts: [
    {
      route: 'Board',
      label: 'pickup:board.title',
      icon: DoorOpen,
      group: 'day',
      roles: ['admin', 'teacher', 'security'],
      onHomeFor: ['admin'],
    },
    {
      route: 'VerifyPickup',
      label: 'pickup:verify.title',
      icon: ShieldCheck,
      group: 'day',
      roles: ['admin', 'security'],
    },
    {
      route: 'PickupCode',
      label: 'pickup:code.title',
      icon: QrCode,
      group: 'day',
      roles: ['parent'],
      onHomeFor: ['parent'],
    },
    {
      route: 'PickupHistory',
      label: 'pickup:incidents.title',
      icon: ShieldAlert,
      group: 'office',
      roles: ['admin'],
    },
  ],
  homeSections: [{ order: 15, component: PickupHomeSection }],
  backgroundTasks: [GateListTask],
};
