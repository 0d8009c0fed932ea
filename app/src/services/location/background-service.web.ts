/** A page runs for as long as it is open, and can ask for no more. */
export const keepRunningInBackground = (_keep: boolean): Promise<void> => Promise.resolve();
