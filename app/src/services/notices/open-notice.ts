import { CommonActions } from '@react-navigation/native';
import type { NoticeData } from '@school-safety/core/notices';
import { navigationRef } from '../../navigation/navigation-ref';
import type { RouteName } from '../../types/navigation';

/** Notices about a student that lead elsewhere than to the child's day; null leads nowhere. */
const STUDENT_ROUTES: Record<string, RouteName | null> = {
  pickup_list_changed: 'PickupList',
  primary_guardian_changed: 'PickupList',
  guardian_photo_declined: 'PickupList',
  guardian_photo_proposed: 'StudentProfile',
  last_guardian_leaving: 'StudentProfile',
  number_held: 'StudentProfile',
  blocked_person_proposed: 'StudentProfile',
  face_consent_withdrawn_staff: 'StudentProfile',
  leave_noted: 'AttendanceLog',
  pickup_released: 'PickupCode',
  pickup_released_early: 'PickupCode',
  pickup_reminder: 'PickupCode',
  handover_undone: 'PickupCode',
  exit_alert_withdrawn: null,
  pickup_list_added: null,
  pickup_list_removed: null,
};

/** Notices that lead to the screen where their reader acts on them. */
const WORK_ROUTES: Record<string, RouteName> = {
  absence_warning: 'Calendar',
  early_pickup_asked: 'Board',
  uncollected: 'Board',
  face_threshold_raised: 'FaceHealth',
  face_twins_found: 'FaceHealth',
  volunteer_applied: 'Volunteers',
  volunteer_verified: 'VolunteerHub',
  volunteer_revoked: 'VolunteerHub',
  deletion_requested: 'Settings',
  contact_erased: 'Contacts',
};

type Target = [route: RouteName, params: object];

export function targetOf({
  kind,
  alertId,
  threadId,
  journeyId,
  studentId,
}: NoticeData): Target | null {
  if (alertId) {
    return ['Alert', { alertId }];
  }
  if (threadId) {
    return ['Thread', { threadId }];
  }
  if (journeyId) {
    return ['Journey', { journeyId }];
  }
  const workRoute = WORK_ROUTES[kind];
  if (workRoute) {
    return [workRoute, {}];
  }
  const { [kind]: route = 'ChildView' } = STUDENT_ROUTES;
  return studentId && route ? [route, { studentId }] : null;
}

/** Opens what a notice is about, or else the list of notices. */
export function openNotice(data: NoticeData): void {
  const [route, params] = targetOf(data) ?? ['Notices', {}];
  navigationRef.dispatch(CommonActions.navigate(route, params));
}
