import { z } from 'zod';
import { done, endpoint, id, instant, pageOf, pageQuery, requiredText } from '../common';

export const MAX_POLL_SECONDS = 8;

/** What a notice is about: the app colours it by tone and opens the thing that it names. */
export const noticeData = z.object({
  kind: z.string(),
  tone: z.enum(['info', 'good', 'warning', 'danger']),
  studentId: id.optional(),
  alertId: id.optional(),
  journeyId: id.optional(),
  threadId: id.optional(),
});
export type NoticeData = z.infer<typeof noticeData>;

export const notice = z.object({
  id,
  title: z.string(),
  body: z.string(),
  data: noticeData,
  at: instant,
});
export type Notice = z.infer<typeof notice>;

export const noticesApi = {
  poll: endpoint({
    method: 'GET',
    path: '/inbox',
    summary: 'Read the notices not yet acknowledged, waiting up to `wait` seconds for one',
    query: z.object({ wait: z.coerce.number<number>().min(0).max(MAX_POLL_SECONDS).default(0) }),
    response: z.object({ notices: z.array(notice) }),
  }),
  acknowledge: endpoint({
    method: 'POST',
    path: '/inbox/ack',
    summary: 'Mark notices as delivered, which also stops their SMS',
    body: z.object({ ids: z.array(id).min(1).max(200) }),
    response: done,
  }),
  history: endpoint({
    method: 'GET',
    path: '/inbox/history',
    summary: 'List the own notices, newest first',
    query: z.object(pageQuery),
    response: pageOf(notice),
  }),
  registerDevice: endpoint({
    method: 'POST',
    path: '/inbox/devices',
    summary: 'Register the device of this session with the push gateway',
    body: z.object({ deviceToken: requiredText(500) }),
    response: done,
  }),
};
