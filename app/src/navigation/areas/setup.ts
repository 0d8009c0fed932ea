import type { Area } from '../area';

export type SetupRoutes = {
  SchoolSetup: undefined;
  SchoolDetails: undefined;
  Gates: undefined;
  Classes: undefined;
  Batches: undefined;
  Staff: undefined;
};

export const setupArea: Area = {
  screens: {},
};
