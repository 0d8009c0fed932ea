import { MINUTE } from '@school-safety/core/common';
import { useEffect, useMemo } from 'react';
import {
  useMarkThreadReadMutation,
  useThreadMessagesInfiniteQuery,
} from '../services/messages/messages-api';
import { useInFront } from './useInFront';
import { usePolling } from './usePolling';

/** A thread's messages, oldest first, marked as read while they are in front. */
export function useThread(threadId: string) {
  // Notices bring the other side's messages; polling brings a colleague's.
  const query = useThreadMessagesInfiniteQuery(
    { params: { threadId }, query: {} },
    usePolling(MINUTE),
  );
  const pages = query.currentData?.pages;
  const messages = useMemo(() => pages?.flatMap(page => page.items).reverse() ?? [], [pages]);
  const thread = pages?.[0]?.thread;

  const [markRead] = useMarkThreadReadMutation();
  const isInFront = useInFront();
  const position = isInFront && thread?.unread ? messages.at(-1)?.position : undefined;
  useEffect(() => {
    if (position) {
      void markRead({ params: { threadId }, body: { position } });
    }
  }, [markRead, position, threadId]);

  return { query, thread, messages };
}
