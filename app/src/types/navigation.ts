import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from '../navigation/areas/account';
import type { AttendanceRoutes } from '../navigation/areas/attendance';
import type { GateRoutes } from '../navigation/areas/gate';
import type { OfficeRoutes } from '../navigation/areas/office';
import type { PeopleRoutes } from '../navigation/areas/people';
import type { PickupRoutes } from '../navigation/areas/pickup';
import type { SafetyRoutes } from '../navigation/areas/safety';
import type { SetupRoutes } from '../navigation/areas/setup';

export type Routes = AccountRoutes &
  AttendanceRoutes &
  GateRoutes &
  OfficeRoutes &
  PeopleRoutes &
  PickupRoutes &
  SafetyRoutes &
  SetupRoutes;

export type RouteName = keyof Routes;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
