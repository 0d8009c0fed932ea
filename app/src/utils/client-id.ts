const randomPart = () => Math.random().toString(36).slice(2, 12);

/** Names a write so that the server can tell its retry from a new one. Not a secret. */
export const newClientId = (): string =>
  `${Date.now().toString(36)}-${randomPart()}${randomPart()}`;
