/** The preview is served by the server itself. */
export const SERVER_URL: string = window.location.origin;
