import { alertsApi, type AlertSummary } from '@school-safety/core/alerts';
import { api, mutation, pagedQuery, query } from '../api';

const alerts = api.injectEndpoints({
  endpoints: build => ({
    // The list holds no location, so it may stay on the phone.
    openAlerts: query(build, alertsApi.list, { tags: ['alerts'], keepOffline: true }),
    alertList: pagedQuery(build, alertsApi.list, { tags: ['alerts'] }),
    alert: query(build, alertsApi.get, { tags: ['alerts'] }),
    acknowledgeAlert: mutation(build, alertsApi.acknowledge, { invalidates: ['alerts'] }),
    declineAlert: mutation(build, alertsApi.decline, { invalidates: ['alerts'] }),
    resolveAlert: mutation(build, alertsApi.resolve, { invalidates: ['alerts', 'office'] }),
  }),
});

export const {
  useAlertListInfiniteQuery,
  useAlertQuery,
  useAcknowledgeAlertMutation,
  useDeclineAlertMutation,
  useResolveAlertMutation,
} = alerts;

const OPEN = { query: { show: 'open', limit: 200 } } as const;

export const useOpenAlerts = (options?: { pollingInterval: number }) =>
  alerts.useOpenAlertsQuery(OPEN, options);

/** Lists an alert at once, so that its pings wait for no second answer over a bad network. */
export const listAsOpen = (alert: AlertSummary) =>
  alerts.util.updateQueryData('openAlerts', OPEN, list => {
    list.items = [alert, ...list.items.filter(({ id }) => id !== alert.id)];
  });
