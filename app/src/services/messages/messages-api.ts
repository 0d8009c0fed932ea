import { messagesApi } from '@school-safety/core/messages';
import { api, mutation, pagedQuery, query } from '../api';

export const {
  useThreadListInfiniteQuery,
  useUnreadMessagesQuery,
  useCorrespondentsQuery,
  useThreadMessagesInfiniteQuery,
  useOpenThreadMutation,
  useSendMessageMutation,
  useMarkThreadReadMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    threadList: pagedQuery(build, messagesApi.listThreads, { tags: ['messages'] }),
    unreadMessages: query(build, messagesApi.countUnread, { tags: ['messages'] }),
    correspondents: query(build, messagesApi.findCorrespondents),
    threadMessages: pagedQuery(build, messagesApi.read, { tags: ['messages'] }),
    openThread: mutation(build, messagesApi.openThread),
    sendMessage: mutation(build, messagesApi.send, { invalidates: ['messages'] }),
    markThreadRead: mutation(build, messagesApi.markRead, { invalidates: ['messages'] }),
  }),
});
