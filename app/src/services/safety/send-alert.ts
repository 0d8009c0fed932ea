import { alertsApi, isCurrentFix } from '@school-safety/core/alerts';
import { mapLinkOf } from '@school-safety/core/geo';
import { i18n } from '../../i18n';
import {
  alertDropped,
  alertProgressed,
  isUnsent,
  type OutgoingKind,
} from '../../redux/outgoing-alerts-slice';
import type { AppThunk } from '../../redux/store';
import { api, callApi, describeError, toFailure } from '../api';
import { draftText } from '../device/hand-offs';
import { showToast } from '../feedback/toasts';
import { lastFix } from '../location/follow-location';
import { serverNow } from '../time/server-clock';
import { listAsOpen } from './alerts-api';
import { selectContacts } from './contacts-api';

/** Opens the phone's own SMS app with a call for help. */
export function draftSosText(phones: string[]): void {
  const fix = lastFix.get();
  const wording = !fix ? 'none' : isCurrentFix(fix, serverNow()) ? 'current' : 'old';
  draftText(phones, i18n.t(`safety:sos.text.${wording}`, { link: fix && mapLinkOf(fix) }));
}

/** Makes one try, with the best location there is at that moment. */
export const sendOutgoingAlert =
  (kind: OutgoingKind): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const outgoing = getState().outgoingAlerts[kind];
    if (!isUnsent(outgoing)) {
      return;
    }
    const { clientId, note } = outgoing;
    const textContacts = () => {
      const contacts = selectContacts(getState()).data?.contacts ?? [];
      const isStillWanted = getState().outgoingAlerts[kind]?.clientId === clientId;
      if (kind === 'sos' && !outgoing.delayed && isStillWanted && contacts.length > 0) {
        draftSosText(contacts.map(({ phone }) => phone));
      }
    };
    try {
      const body = { kind, clientId, note, ...lastFix.get() };
      const alert = await callApi(alertsApi.raise, { body });
      dispatch(listAsOpen(alert));
      dispatch(api.util.invalidateTags(['alerts']));
      dispatch(alertProgressed({ ...outgoing, alertId: alert.id }));
      if (alert.textsWithheld) {
        textContacts();
      }
    } catch (error) {
      if (toFailure(error).code === 'no_school') {
        showToast({ tone: 'danger', title: describeError(error) });
        dispatch(alertDropped(kind));
        return;
      }
      textContacts();
      dispatch(alertProgressed({ ...outgoing, delayed: true }));
    }
  };
