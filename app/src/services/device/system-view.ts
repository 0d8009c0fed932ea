import { observable } from '../../utils/observable';

export const systemViewOpen = observable(false);

/** For a picker or share sheet opened from a sheet: on iOS ours would cover it, so they step aside. */
export async function inSystemView<Result>(open: () => Promise<Result>): Promise<Result> {
  systemViewOpen.set(true);
  try {
    return await open();
  } finally {
    systemViewOpen.set(false);
  }
}
