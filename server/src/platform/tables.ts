import type { NoticeData } from '@school-safety/core/notices';
import type { Generated, JSONColumnType } from 'kysely';
import type { SmsContent, SmsLane } from './sms/sender';

export interface PlatformTables {
  rateLimits: { key: string; count: number; resetsAt: Date };
  notices: {
    id: string;
    position: Generated<number>;
    userId: string;
    schoolId: string | null;
    subject: string | null;
    title: string;
    body: string;
    data: JSONColumnType<NoticeData>;
    createdAt: Date;
    fetchedAt: Date | null;
    sms: JSONColumnType<(SmsContent & { lane: SmsLane }) | null, string | null, string | null>;
    smsDueAt: Date | null;
    texted: Generated<boolean>;
  };
  smsOutbox: {
    id: string;
    phone: string;
    lane: SmsLane;
    schoolId: string | null;
    studentId: string | null;
    subject: string | null;
    sealedMessage: Buffer;
    attempts: Generated<number>;
    dueAt: Date;
    expiresAt: Date;
  };
}
