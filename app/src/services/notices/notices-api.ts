import { noticesApi } from '@school-safety/core/notices';
import { api, pagedQuery } from '../api';

export const { useNoticeHistoryInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    noticeHistory: pagedQuery(build, noticesApi.history, { tags: ['live'] }),
  }),
});
