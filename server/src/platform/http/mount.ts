import { commonProblems, isStaffRole, problemDocument } from '@school-safety/core/common';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { readerOf, type Context } from '../context';
import { enforceLimit } from '../rate-limit';
import type { Caller, Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export type Authenticate = (ctx: Context, accessToken: string) => Promise<Caller>;

export function mountRoute(
  http: FastifyInstance,
  ctx: Context,
  authenticate: Authenticate,
  { endpoint, access, handle, bodyLimit, limit }: Route,
): void {
  const { method, path, summary, params, query, body, response } = endpoint;
  const isOpen = access.includes('anyone');
  const isForStaffOnly = access.every(isStaffRole);

  // Runs before the body is read, so that nobody unknown can make the server parse an upload.
  async function admit(request: FastifyRequest) {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) {
      throw commonProblems.unauthenticated();
    }
    const caller = await authenticate(ctx, token);
    request.caller = caller;
    if (isForStaffOnly && !(caller.staff && access.includes(caller.staff.role))) {
      throw commonProblems.forbidden();
    }
    if (limit) {
      await enforceLimit(readerOf(ctx), { name: `${method} ${path}`, ...limit }, caller.userId);
    }
  }

  http.route({
    method,
    url: path,
    bodyLimit,
    schema: {
      summary,
      description: `Who may call: ${access.join(', ')}.`,
      tags: [path.split('/')[1] ?? ''],
      security: isOpen ? [] : [{ bearer: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: {
        200: response,
        default: { content: { 'application/problem+json': { schema: problemDocument } } },
      },
    },
    onRequest: isOpen ? [] : [admit],
    // Fastify reads a missing body as null, which a body of optional fields should accept.
    preValidation: (request, _reply, next) => {
      request.body ??= {};
      next();
    },
    handler: (request, reply) => {
      reply.header('cache-control', 'no-store');
      const parts = { params: request.params, query: request.query, body: request.body };
      // The spread comes last: V8 is slow to add properties to a copy.
      return handle({ ctx, caller: request.caller, address: request.ip, ...parts });
    },
  });
}
