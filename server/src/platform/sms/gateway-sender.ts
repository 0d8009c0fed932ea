import { SmsRefused, type SmsSender } from './sender';

export interface Gateway {
  url: string;
  token?: string;
  timeoutMs?: number;
}

/** These fault the message itself. Any other failure, a wrong token included, may yet be mended. */
const REFUSALS = new Set([400, 410, 413, 422]);

/** Posts each text as JSON to the operator's gateway. Retries are the outbox's job. */
export function gatewaySender({ url, token, timeoutMs = 10_000 }: Gateway): SmsSender {
  return {
    async send({ id, phone, templateId, variables, text }) {
      const { ok, status, body } = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'idempotency-key': id,
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ id, to: phone, templateId, variables, text }),
        // Codes and children's names go to the operator's address and nowhere else.
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      // The status says all. A body may quote the text, so it stays out of errors and logs.
      await body?.cancel().catch(() => undefined);
      if (ok) return;
      const message = `The SMS gateway answered ${status}`;
      throw REFUSALS.has(status) ? new SmsRefused(message) : new Error(message);
    },
  };
}
