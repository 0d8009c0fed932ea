import type { ServerOptions } from 'node:https';
import serveStatic from '@fastify/static';
import swagger from '@fastify/swagger';
import { SECOND, commonProblems } from '@school-safety/core/common';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { z } from 'zod';
import type { Clock } from '../clock';
import { sendProblem } from './problems';

export interface HttpOptions {
  /** The folder of the built preview, served from the root. */
  previewDir?: string;
  logLevel?: string;
  logStream?: { write(line: string): void };
  tls?: ServerOptions;
  trustProxy?: FastifyServerOptions['trustProxy'];
}

// A database error's other fields quote the values of the row, which may be personal.
const describeError = (error: Error & { code?: string }) => ({
  type: error.name,
  code: error.code,
  message: error.message,
  stack: error.stack ?? '',
});

/** Compiles a schema when it is first needed, which keeps the start quick. */
function compiledLazily<Use>(schema: z.ZodType, use: (compiled: z.ZodType) => Use): () => Use {
  let ready: Use | undefined;
  return () => (ready ??= use(z.compile(schema)));
}

export async function createHttpServer(
  clock: Clock,
  options: HttpOptions,
): Promise<FastifyInstance> {
  const http = Fastify({
    https: options.tls ?? null,
    trustProxy: options.trustProxy ?? false,
    logger: {
      level: options.logLevel ?? 'warn',
      stream: options.logStream ?? process.stderr,
      serializers: { err: describeError },
    },
    // Addresses can hold a search for a child's name or a position.
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: 60 * SECOND,
    frameworkErrors: sendProblem,
  }) as unknown as FastifyInstance;

  // Many clients name the JSON type on every call, even one with no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, {}) : parseJson(request, body, done)),
  );
  http.setValidatorCompiler<z.ZodType>(part => {
    const validator = compiledLazily(part.schema, schema => validatorCompiler({ ...part, schema }));
    return data => validator()(data);
  });
  // Checks each reply, and strips unknown keys from it.
  http.setSerializerCompiler<z.ZodType>(part => {
    const schema = compiledLazily(part.schema, compiled => compiled);
    return reply => JSON.stringify(schema().parse(reply));
  });
  http.setErrorHandler(sendProblem);
  http.setNotFoundHandler(() => {
    throw commonProblems.not_found();
  });
  http.decorateRequest('caller', null);

  // Built once: Fastify's own plugin builds it again for each request.
  const setSafetyHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  // JSON loads nothing and is never a page, so a phone is spared the headers that guard pages.
  const setDataHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  // Only now, so that a held poll does not keep the headers in memory.
  http.addHook('onSend', (request, reply, _payload, next) => {
    reply.header('x-server-time', clock.now().getTime());
    const isData = String(reply.getHeader('content-type')).startsWith('application/json');
    (isData ? setDataHeaders : setSafetyHeaders)(request.raw, reply.raw, () => next());
  });
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'School Safety API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  http.get('/openapi.json', { schema: { hide: true } }, async () => http.swagger());
  if (options.previewDir) {
    await http.register(serveStatic, { root: options.previewDir });
  }
  return http;
}
