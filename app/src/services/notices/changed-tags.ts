import type { Notice } from '@school-safety/core/notices';
import type { Tag } from '../api';

/** What notices make stale. Only `live` is fetched again for each of a morning's gate scans. */
export function tagsChangedBy(notices: Notice[]): Tag[] {
  const tags = notices.flatMap<Tag | undefined>(({ data }) => [
    data.alertId ? 'alerts' : undefined,
    data.journeyId ? 'journeys' : undefined,
    data.threadId ? 'messages' : undefined,
    data.kind.startsWith('volunteer_') ? 'volunteers' : undefined,
  ]);
  return ['live', ...new Set(tags.filter(tag => tag !== undefined))];
}
