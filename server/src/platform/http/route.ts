import type {
  Audience,
  Endpoint,
  Language,
  ParsedRequestOf,
  ResponseOf,
  StaffRole,
} from '@school-safety/core/common';
import type { Context } from '../context';
import type { RateLimit } from '../rate-limit';

export interface Employment {
  schoolId: string;
  role: StaffRole;
  timeZone: string;
}

/** The signed-in person, as the database has them at this request. */
export interface Caller {
  userId: string;
  sessionId: string;
  phone: string;
  name: string | null;
  language: Language;
  staff: Employment | null;
}

export interface StaffCaller extends Caller {
  staff: Employment;
}

type CallerFor<A extends Audience> = 'anyone' extends A
  ? null
  : [A] extends [StaffRole]
    ? StaffCaller
    : Caller;

type Call<E extends Endpoint, Who> = ParsedRequestOf<E> & {
  ctx: Context;
  caller: Who;
  address: string;
};

export interface RouteOptions {
  /** In bytes; 1 MiB by default. */
  bodyLimit?: number;
  /** Counted for each account. */
  limit?: Omit<RateLimit, 'name'>;
}

export interface Route extends RouteOptions {
  endpoint: Endpoint;
  access: readonly Audience[];
  handle(call: Call<Endpoint, Caller | null>): Promise<unknown>;
}

/**
 * The HTTP layer turns away those with no token, and those without the role when only staff may
 * call. The service checks everything that depends on the ids in the request.
 */
export const route = <E extends Endpoint, const A extends Audience>(
  endpoint: E,
  access: readonly [A, ...A[]],
  handle: (call: Call<E, CallerFor<A>>) => Promise<ResponseOf<E>>,
  options: RouteOptions = {},
): Route => ({ endpoint, access, handle: handle as unknown as Route['handle'], ...options });
