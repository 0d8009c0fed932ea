import type { Notice } from '@school-safety/core/notices';
import { AppState } from 'react-native';
import { navigationRef } from '../../navigation/navigation-ref';
import type { Routes } from '../../types/navigation';
import { showToast } from '../feedback/toasts';
import { checkPermission } from '../permissions/permissions';
import { showNotification } from './device-notifications';
import { openNotice } from './open-notice';

// Of a backlog, the latest are announced. All of them are in the history.
const MOST_ANNOUNCED = 10;

const inFront = () => AppState.currentState === 'active';
const mayNotify = async () => (await checkPermission('notifications')) === 'granted';
const isUrgent = ({ data }: Notice) => data.tone === 'danger';

function isBeingRead({ data: { threadId } }: Notice): boolean {
  const route = threadId && inFront() ? navigationRef.current?.getCurrentRoute() : undefined;
  return route?.name === 'Thread' && (route.params as Routes['Thread']).threadId === threadId;
}

export const canShowNotices = async (): Promise<boolean> => inFront() || mayNotify();

export async function showNotices(notices: Notice[]): Promise<void> {
  // The urgent ones go last, which puts them on top.
  const announced = [
    ...notices.filter(notice => !isUrgent(notice) && !isBeingRead(notice)).slice(-MOST_ANNOUNCED),
    ...notices.filter(isUrgent),
  ];
  for (const { title, body, data } of announced) {
    showToast({ title, body, tone: data.tone, onPress: () => openNotice(data) });
  }
  if (await mayNotify()) {
    for (const notice of announced) {
      // In front, the toast has told the user even if the system refuses.
      await showNotification(notice).catch(error =>
        inFront() ? undefined : Promise.reject(error),
      );
    }
  }
}
