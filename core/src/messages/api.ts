import { z } from 'zod';
import {
  clientId,
  done,
  endpoint,
  id,
  instant,
  pageOf,
  pageQuery,
  requiredText,
  text,
} from '../common';

export const MAX_MESSAGE_LENGTH = 2000;

/** The school's side of a thread: the child's class teachers, or the admins. */
export const DESKS = ['teachers', 'admin'] as const;
export type Desk = (typeof DESKS)[number];

const parties = z.object({ studentId: id, parentId: id, desk: z.enum(DESKS) });

export const correspondent = parties.extend({
  studentName: z.string(),
  className: z.string(),
  parentName: z.string(),
  /** The side that the caller is on. */
  side: z.enum(['parent', 'school']),
});
export type Correspondent = z.infer<typeof correspondent>;

export const thread = correspondent.extend({
  id,
  lastText: z.string().nullable(),
  lastAt: instant,
  unread: z.number(),
});
export type Thread = z.infer<typeof thread>;

export const message = z.object({
  id,
  /** Its place in the thread, from 1. */
  position: z.number(),
  mine: z.boolean(),
  senderName: z.string().nullable(),
  text: z.string(),
  at: instant,
});
export type Message = z.infer<typeof message>;

const params = z.object({ threadId: id });

export const messagesApi = {
  listThreads: endpoint({
    method: 'GET',
    path: '/messages',
    summary: 'List the own threads, the latest first',
    query: z.object(pageQuery),
    response: pageOf(thread),
  }),
  countUnread: endpoint({
    method: 'GET',
    path: '/messages/unread',
    summary: 'Count the unread messages in all own threads',
    response: z.object({ unread: z.number() }),
  }),
  findCorrespondents: endpoint({
    method: 'GET',
    path: '/messages/correspondents',
    summary: "Find whom the caller may write to, by a student's or parent's name",
    query: z.object({ search: text(100).default(''), studentId: id.optional() }),
    response: z.object({ correspondents: z.array(correspondent) }),
  }),
  openThread: endpoint({
    method: 'POST',
    path: '/messages',
    summary: 'Open the thread between a parent and a desk about a child',
    body: parties,
    response: thread,
  }),
  read: endpoint({
    method: 'GET',
    path: '/messages/:threadId',
    summary: "List a thread's messages, newest first",
    params,
    query: z.object(pageQuery),
    response: pageOf(message).extend({ thread }),
  }),
  send: endpoint({
    method: 'POST',
    path: '/messages/:threadId',
    summary: 'Send a message',
    params,
    body: z.object({ clientId, text: requiredText(MAX_MESSAGE_LENGTH) }),
    response: message,
  }),
  markRead: endpoint({
    method: 'PUT',
    path: '/messages/:threadId/read',
    summary: 'Mark a thread as read up to a message',
    params,
    body: z.object({ position: z.int32().min(0) }),
    response: done,
  }),
};
