import { accountsApi, type Tokens } from '@school-safety/core/accounts';
import {
  SECOND,
  toHttpRequest,
  type Endpoint,
  type HttpRequest,
  type RequestOf,
  type ResponseOf,
} from '@school-safety/core/common';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { SERVER_URL } from '../../constants/server';
import { readTokens, writeTokens } from '../auth/token-vault';
import { online } from '../network/connection';
import { noteServerTime } from '../time/server-clock';
import { UNREACHABLE, toFailure } from './failure';

export type CallOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'>;

export const http = axios.create({ baseURL: SERVER_URL, timeout: 10 * SECOND });

/** Whether an answer is our server's, all of which carry its time. */
function noteAnswer(response: AxiosResponse | undefined): boolean {
  const serverTime = Number(response?.headers['x-server-time']);
  if (serverTime) {
    noteServerTime(serverTime);
  }
  online.set(Boolean(serverTime));
  return online.get();
}

http.interceptors.response.use(
  // A Wi-Fi sign-in page answers 200, which must not pass for a saved write.
  response => (noteAnswer(response) ? response : Promise.reject(UNREACHABLE)),
  error => {
    if (isAxiosError(error) && !isCancel(error as unknown)) {
      noteAnswer(error.response);
    }
    throw error;
  },
);

let sessionNumber = 0;

export function startSession(tokens: Tokens): Promise<void> {
  sessionNumber++;
  return writeTokens(tokens);
}

let endSession = () => {};

/** Names what happens when the server refuses the refresh token. */
export function onSessionRefused(handler: () => void): void {
  endSession = handler;
}

export async function sendAs<Answer>(
  tokens: Tokens | null,
  { method, url, body }: HttpRequest,
  options?: CallOptions,
): Promise<Answer> {
  const headers = {
    Authorization: tokens && `Bearer ${tokens.accessToken}`,
    'Content-Type': body !== undefined && 'application/json',
  };
  return (await http.request<Answer>({ method, url, data: body, headers, ...options })).data;
}

export const isUnauthenticated = (error: unknown) => toFailure(error).status === 401;

async function renew(refused: Tokens | null): Promise<Tokens | null> {
  const stored = await readTokens();
  if (!stored) {
    endSession();
    return null;
  }
  if (stored.accessToken !== refused?.accessToken) {
    return stored;
  }
  const body = { refreshToken: stored.refreshToken };
  // Only a refusal ends the session. Any other failure is thrown, and the tokens stay.
  const fresh = await sendAs<Tokens>(null, toHttpRequest(accountsApi.refresh, { body })).catch(
    error => (isUnauthenticated(error) ? null : Promise.reject(error)),
  );
  const signedOutMeanwhile = (await readTokens())?.refreshToken !== stored.refreshToken;
  if (signedOutMeanwhile) {
    return null;
  }
  await writeTokens(fresh);
  if (!fresh) {
    endSession();
  }
  return fresh;
}

let renewal: Promise<Tokens | null> | undefined;

/** Sends a request as the signed-in user. Calls that meet a 401 together share one refresh. */
export async function send<Answer>(request: HttpRequest, options?: CallOptions): Promise<Answer> {
  const session = sessionNumber;
  const tokens = await readTokens();
  try {
    return await sendAs<Answer>(tokens, request, options);
  } catch (error) {
    // A call is never repeated as whoever signed in after it was made.
    if (!isUnauthenticated(error) || session !== sessionNumber) {
      throw error;
    }
    renewal ??= renew(tokens).finally(() => (renewal = undefined));
    const fresh = await renewal;
    if (!fresh) {
      throw error;
    }
    return sendAs<Answer>(fresh, request, options);
  }
}

/** Calls an endpoint outside RTK Query, as queues and long polls do. `toFailure` reads its errors. */
export const callApi = <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options?: CallOptions,
): Promise<ResponseOf<E>> => send(toHttpRequest(endpoint, request), options);
