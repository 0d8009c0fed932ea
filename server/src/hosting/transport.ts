import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { Problem } from '@school-safety/core/common';
import type { FastifyInstance } from 'fastify';
import { OperatorError } from '../platform/operator-error';
import { isLoopback, type Config } from './config';

export function checkTransport({ host, tls, trustedProxies, allowPlainHttp }: Config): void {
  if (isLoopback(host) || tls || trustedProxies || allowPlainHttp) return;
  throw new OperatorError(
    `HOST=${host} would carry children's data over the network unencrypted. Set TLS_CERT_FILE ` +
      'and TLS_KEY_FILE, or TRUST_PROXY to the address of a proxy that ends TLS. ' +
      'For a trial with made-up data, set ALLOW_PLAIN_HTTP=true.',
  );
}

export function readCertificate({ certFile, keyFile }: NonNullable<Config['tls']>) {
  try {
    const certificate = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(certificate);
    return certificate;
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new OperatorError(`TLS_CERT_FILE and TLS_KEY_FILE cannot be used: ${reason}`, { cause });
  }
}

/**
 * Behind a proxy the port itself is plain, so each request must show that it was encrypted. Fastify
 * believes the forwarded headers of the declared proxies alone. Health probes carry nothing.
 */
export function refusePlainRequests(http: FastifyInstance): void {
  http.addHook('onRequest', ({ protocol, ip, url }, _reply, next) => {
    const safe = protocol === 'https' || isLoopback(ip) || url === '/health';
    next(safe ? undefined : new Problem(403, 'https_required', 'Connect over HTTPS.'));
  });
}
