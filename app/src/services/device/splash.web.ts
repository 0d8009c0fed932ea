/** The preview's page is its own splash: black until the app draws. */
export const hideSplash = (): void => {};
