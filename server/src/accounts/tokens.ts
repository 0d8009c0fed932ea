import { SECOND, commonProblems } from '@school-safety/core/common';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Reader } from '../platform/context';
import type { Keys } from '../platform/keys';

/** Each refresh moves a session on by one generation, and both tokens name theirs. */
export interface Claims {
  sid: string;
  gen: number;
}
type Use = 'access' | 'refresh';

function createCodec({ tokenSecret }: Keys) {
  const key = Buffer.from(tokenSecret);
  return {
    sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
    // It would judge expiry by the machine's clock, not the server's.
    verify: createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true }),
  };
}

const codecs = new WeakMap<Keys, ReturnType<typeof createCodec>>();

function codecOf(keys: Keys) {
  const codec = codecs.get(keys) ?? createCodec(keys);
  codecs.set(keys, codec);
  return codec;
}

export const signToken = ({ keys, now }: Reader, claims: Claims, use: Use, life: number): string =>
  codecOf(keys).sign({ ...claims, aud: use, exp: Math.floor((now.getTime() + life) / SECOND) });

function signedClaims(keys: Keys, token: string): (Claims & { aud: Use; exp: number }) | undefined {
  try {
    return codecOf(keys).verify(token);
  } catch {
    return undefined;
  }
}

export function readToken({ keys, now }: Reader, token: string, use: Use): Claims {
  const claims = signedClaims(keys, token);
  if (claims?.aud === use && now.getTime() < claims.exp * SECOND) {
    return claims;
  }
  throw commonProblems.unauthenticated();
}
