import { accountsApi, type Tokens } from '@school-safety/core/accounts';
import {
  Problem,
  toHttpRequest,
  type Endpoint,
  type HttpRequest,
  type ProblemDocument,
  type RequestOf,
  type ResponseOf,
} from '@school-safety/core/common';
import { noticesApi, type Notice } from '@school-safety/core/notices';

export interface Reply {
  status: number;
  body: unknown;
}
export type Transport = (request: HttpRequest, accessToken?: string) => Promise<Reply>;

type Arguments<E extends Endpoint> = keyof RequestOf<E> extends never ? [] : [RequestOf<E>];

/** Someone who uses the API, renewing their tokens as the app does. */
export class Person {
  private renewal?: Promise<void>;

  constructor(
    private readonly transport: Transport,
    readonly id = '',
    readonly phone = '',
    public tokens?: Tokens,
  ) {}

  /** Resolves to the reply, whatever its status. */
  async send(request: HttpRequest): Promise<Reply> {
    const used = this.tokens;
    const reply = await this.transport(request, used?.accessToken);
    if (reply.status !== 401 || !used) {
      return reply;
    }
    if (this.tokens === used) {
      await (this.renewal ??= this.renew(used).finally(() => (this.renewal = undefined)));
    }
    return this.transport(request, this.tokens?.accessToken);
  }

  /** Resolves to the body, or rejects with the `Problem`. */
  async call<E extends Endpoint>(endpoint: E, ...[request]: Arguments<E>): Promise<ResponseOf<E>> {
    const { status, body } = await this.send(toHttpRequest(endpoint, request as object));
    if (status !== 200) {
      const { code, title, values, fields } = body as ProblemDocument;
      const what = `${endpoint.method} ${endpoint.path}: ${title} ${JSON.stringify(fields ?? code)}`;
      throw new Problem(status, code, what, { values, fields });
    }
    return body as ResponseOf<E>;
  }

  /** The notices not yet acknowledged, oldest first. They stay so. */
  async notices(): Promise<Notice[]> {
    return (await this.call(noticesApi.poll, { query: {} })).notices;
  }

  /** The same, acknowledged as the app does, so that the next call gives only newer ones. */
  async takeNotices(): Promise<Notice[]> {
    const notices = await this.notices();
    if (notices.length > 0) {
      await this.call(noticesApi.acknowledge, { body: { ids: notices.map(notice => notice.id) } });
    }
    return notices;
  }

  private async renew({ refreshToken }: Tokens): Promise<void> {
    const reply = await this.transport(
      toHttpRequest(accountsApi.refresh, { body: { refreshToken } }),
    );
    if (reply.status === 200) {
      this.tokens = reply.body as Tokens;
    }
  }
}
