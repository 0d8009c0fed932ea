import { SECOND, commonProblems } from '@school-safety/core/common';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import type { Reader } from '../platform/context';
import type { Keys } from '../platform/keys';

/** Each refresh moves a session on by one generation, and both tokens name theirs. */
export interface Claims {
  sid: string;
  gen: number;
}
type Use = 'access' | 'refresh';
type Signed = Claims & { aud: Use; exp: number };

const SIGNATURES_REMEMBERED = 20_000;

function createCodec({ tokenSecret }: Keys) {
  const key = Buffer.from(tokenSecret);
  // It would judge expiry by the machine's clock, not the server's.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  return {
    sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
    // A phone sends one token for many minutes. Its expiry and session are checked every time.
    verified: new LRUCache<string, Signed>({
      max: SIGNATURES_REMEMBERED,
      memoMethod: token => verify(token),
    }),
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

function signedClaims(keys: Keys, token: string): Signed | undefined {
  try {
    return codecOf(keys).verified.memo(token);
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
