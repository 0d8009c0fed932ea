import type { z } from 'zod';

/** One HTTP call, declared once for the server, the app, the tests and the OpenAPI document. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type Part = 'params' | 'query' | 'body';

/** What a client passes: the parts that the endpoint declares. */
export type RequestOf<E extends Endpoint> = {
  [P in Part as E[P] extends z.ZodType ? P : never]: z.input<E[P]>;
};

/** What a handler receives: the same parts, validated and normalised. */
export type ParsedRequestOf<E extends Endpoint> = {
  [P in Part as E[P] extends z.ZodType ? P : never]: z.output<E[P]>;
};

export type ResponseOf<E extends Endpoint> = z.output<E['response']>;
export type BodyOf<E extends Endpoint> = z.output<E['body']>;
export type QueryOf<E extends Endpoint> = z.output<E['query']>;

export interface HttpRequest {
  method: Endpoint['method'];
  url: string;
  body?: unknown;
}

export function toHttpRequest(
  { method, path }: Endpoint,
  { params = {}, query = {}, body }: { params?: object; query?: object; body?: unknown } = {},
): HttpRequest {
  const values = new Map(Object.entries(params));
  const url = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(values.get(name))),
  );
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method, url: search ? `${url}?${search}` : url, body };
}
