/** A page runs for as long as it is open, and can ask for no more. */
export const holdBackgroundService = () => (): void => {};
