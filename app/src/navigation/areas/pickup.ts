import type { Area } from '../area';

export type PickupRoutes = {
  Board: undefined;
  VerifyPickup: undefined;
  PickupCode: { studentId: string };
};

export const pickupArea: Area = {
  screens: {},
};
