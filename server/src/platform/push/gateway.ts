import type { NoticeData } from '@school-safety/core/notices';
import type { Text } from '../sms/outbox';

export interface Delivery {
  schoolId?: string;
  /** Names what the notice states, so that a later one can correct it. */
  subject?: string;
  /** The subject of the notice that this one puts right. */
  corrects?: string;
  /** The same news as an SMS, sent at once or only if the notice is not fetched in time. */
  sms?: Text & { atOnce: boolean };
}

export interface PushGateway {
  register(deviceToken: string, sessionId: string): Promise<void>;
  send(userId: string, title: string, body: string, data: NoticeData, delivery?: Delivery): void;
}
