import type { Desk } from '@school-safety/core/messages';
import type { Generated } from 'kysely';

export interface MessageTables {
  threads: {
    id: Generated<string>;
    schoolId: string;
    studentId: string;
    parentId: string;
    desk: Desk;
    lastPosition: Generated<number>;
    lastAt: Date;
  };
  messages: {
    id: Generated<string>;
    threadId: string;
    position: number;
    senderId: string;
    clientId: string;
    text: string;
    at: Date;
  };
  threadReads: { threadId: string; userId: string; position: number };
}
