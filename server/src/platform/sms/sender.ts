/** Indian operators deliver only registered templates, so a text names its own and the values. */
export interface SmsContent {
  templateId: string;
  variables: Record<string, string>;
  text: string;
}

export interface SmsMessage extends SmsContent {
  /** The same on every retry, so that a gateway can drop repeats. */
  id: string;
  phone: string;
}

export type SmsLane = 'signIn' | 'pickupCode' | 'safety' | 'routine';

export interface SmsSender {
  /** Rejects with `SmsRefused` when a retry cannot help, and with any other error when it can. */
  send(message: SmsMessage): Promise<void>;
}

export class SmsRefused extends Error {}

/** Prints each text instead of sending it. */
export const logSender: SmsSender = {
  async send({ phone, text }) {
    console.log(`SMS to ${phone}: ${text.replace(/\p{Cc}+/gu, ' ')}`);
  },
};
