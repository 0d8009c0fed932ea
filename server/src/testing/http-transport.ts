import type { Transport } from './person';

/** Calls a server over real HTTP. Its address is asked for each time, since it may change. */
export const httpTransport =
  (address: () => string): Transport =>
  async ({ method, url, body }, accessToken) => {
    const reply = await fetch(address() + url, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    return { status: reply.status, body: await reply.json() };
  };
