import { randomUUID } from 'node:crypto';
import { MINUTE, after } from '@school-safety/core/common';
import type { NoticeData } from '@school-safety/core/notices';
import { sql } from 'kysely';
import { queueTexts, type Text } from '../sms/outbox';
import type { Work } from '../work';
import type { Delivery, PushGateway } from './gateway';

const SMS_AFTER_UNFETCHED_FOR = MINUTE;

export const inboxTopic = (userId: string): string => `inbox:${userId}`;

interface Outgoing extends Delivery {
  userId: string;
  title: string;
  body: string;
  data: NoticeData;
}

/** Writes notices to the inbox table, in the transaction of the event that they report. */
export class InboxGateway implements PushGateway {
  private outgoing: Outgoing[] = [];

  constructor(private readonly work: Omit<Work, 'push'>) {}

  async register(deviceToken: string, sessionId: string): Promise<void> {
    await this.work.db
      .updateTable('sessions')
      .set({ deviceToken })
      .where('id', '=', sessionId)
      .execute();
  }

  send(userId: string, title: string, body: string, data: NoticeData, delivery: Delivery = {}) {
    this.outgoing.push({ userId, title, body, data, ...delivery });
  }

  async flush(): Promise<void> {
    const notices = this.outgoing.splice(0);
    if (notices.length === 0) {
      return;
    }
    const { send, now } = this.work;
    const textedOriginals = await this.supersedeOriginals(notices);
    const texts: Text[] = [];
    const smsDueAt = after(now, SMS_AFTER_UNFETCHED_FOR).toISOString();
    const rows = notices.map(({ userId, title, body, data, schoolId, subject, corrects, sms }) => {
      const followsText = textedOriginals.has(`${userId} ${corrects}`);
      const texted = sms !== undefined && (sms.atOnce || followsText);
      if (texted) {
        const lane = followsText ? 'safety' : sms.lane;
        texts.push({ ...sms, lane, subject, studentId: data.studentId });
      }
      const waiting =
        sms && !texted
          ? { lane: sms.lane, templateId: sms.templateId, variables: sms.variables, text: sms.text }
          : undefined;
      return {
        id: randomUUID(),
        userId,
        schoolId,
        subject,
        title,
        body,
        data,
        texted,
        sms: waiting,
        smsDueAt: waiting && smsDueAt,
      };
    });
    // One parameter for any number of rows keeps this a single prepared statement.
    send(sql`
      insert into notices
        (id, user_id, school_id, subject, title, body, data, texted, sms, sms_due_at, created_at)
      select *, ${now}::timestamptz from json_to_recordset(${JSON.stringify(rows)}::text::json) as notice (
        id uuid, "userId" uuid, "schoolId" uuid, subject text, title text, body text, data jsonb,
        texted boolean, sms jsonb, "smsDueAt" timestamptz
      )`);
    queueTexts(this.work, texts);
    const readers = new Set(notices.map(notice => notice.userId));
    this.work.afterCommit(({ bus }) => readers.forEach(userId => bus.publish(inboxTopic(userId))));
  }

  /** Stops the waiting texts of corrected notices, and names those that had already gone by SMS. */
  private async supersedeOriginals(notices: Outgoing[]): Promise<Set<string>> {
    const corrections = notices.filter(notice => notice.corrects !== undefined);
    if (corrections.length === 0) {
      return new Set();
    }
    const userIds = corrections.map(notice => notice.userId);
    const subjects = corrections.map(notice => notice.corrects);
    const originals = await this.work.db
      .updateTable('notices')
      .set({ sms: null, smsDueAt: null })
      .where(
        sql<boolean>`(user_id, subject) in (select * from unnest(${userIds}::uuid[], ${subjects}::text[]))`,
      )
      .returning(['userId', 'subject', 'texted'])
      .execute();
    // One that the gateway has not yet taken would be retried, and could arrive last.
    await sql`
      delete from sms_outbox using users, unnest(${userIds}::uuid[], ${subjects}::text[]) as corrected (user_id, subject)
      where users.id = corrected.user_id
        and sms_outbox.phone = users.phone and sms_outbox.subject = corrected.subject`.execute(
      this.work.db,
    );
    return new Set(originals.filter(row => row.texted).map(row => `${row.userId} ${row.subject}`));
  }
}
