import { LANGUAGES, type Language } from '@school-safety/core/common';
import type { NoticeData } from '@school-safety/core/notices';
import { defineSms, fill, type Placeholders } from '../sms/template';
import type { Work } from '../work';
import type { Delivery } from './gateway';

export interface Recipient {
  userId: string;
  /** Null for a notice that must not go by SMS. */
  phone: string | null;
  language: Language;
}

interface Wording<Text extends string = string> {
  title: Text;
  body: Text;
  /** For an SMS that must differ from "title. body", such as one with a map link. */
  sms?: Text;
}

/**
 * When a notice also goes by SMS.
 * - atOnce: always, without waiting.
 * - ifUnfetched: if the app has not fetched it within a minute.
 * - routine: likewise, unless the school has turned routine texts off.
 */
type SmsPolicy = 'atOnce' | 'ifUnfetched' | 'routine' | 'never';

type About = Omit<NoticeData, 'kind' | 'tone'> & Omit<Delivery, 'sms'>;

export type SendNotice<Name extends string> = (
  work: Work,
  recipients: Recipient[],
  variables: Record<Name, string> | ((language: Language) => Record<Name, string>),
  about?: About,
) => void;

/** Declares a kind of notice, and gives the function that sends it in each reader's language. */
export function defineNotice<const English extends string>(
  definition: Pick<NoticeData, 'kind' | 'tone'> & {
    sms: SmsPolicy;
    en: Wording<English>;
    hi: Wording;
    bn: Wording;
  },
): SendNotice<Placeholders<English>> {
  const { kind, tone, sms: policy } = definition;
  const smsTexts = Object.fromEntries(
    LANGUAGES.map(language => {
      const { title, body, sms } = definition[language];
      return [language, sms ?? `${title}: ${body}`];
    }),
  ) as Record<Language, string>;
  const toSms = policy === 'never' ? undefined : defineSms(kind, smsTexts);
  const lane = policy === 'routine' ? 'routine' : 'safety';

  return (work, recipients, variables, { schoolId, subject, corrects, ...ids } = {}) => {
    const once = new Map(recipients.map(recipient => [recipient.userId, recipient]));
    for (const { userId, phone, language } of once.values()) {
      const values = typeof variables === 'function' ? variables(language) : variables;
      const { title, body } = definition[language];
      const sms: Delivery['sms'] =
        toSms && phone
          ? { phone, lane, schoolId, atOnce: policy === 'atOnce', ...toSms(language, values) }
          : undefined;
      const data = { kind, tone, ...ids };
      work.push.send(userId, fill(title, values), fill(body, values), data, {
        schoolId,
        subject,
        corrects,
        sms,
      });
    }
  };
}
