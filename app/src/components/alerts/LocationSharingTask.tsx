import { PING_INTERVAL, alertsApi } from '@school-safety/core/alerts';
import type { Fix } from '@school-safety/core/geo';
import { journeysApi, type Journey } from '@school-safety/core/journeys';
import { VOLUNTEER_PING_INTERVAL, volunteersApi } from '@school-safety/core/volunteers';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStayAwake } from '../../hooks/useStayAwake';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { isUnsent } from '../../redux/outgoing-alerts-slice';
import { api, callApi, toFailure } from '../../services/api';
import { sendPings } from '../../services/location/send-pings';
import { useOpenAlerts } from '../../services/safety/alerts-api';
import { useJourneysQuery } from '../../services/safety/journeys-api';
import { useOwnVolunteeringQuery } from '../../services/safety/volunteers-api';

interface PingsProps {
  interval?: number;
  send: (fix: Fix) => Promise<unknown>;
}

function Pings({ interval = PING_INTERVAL, send }: PingsProps) {
  const dispatch = useAppDispatch();
  const ping = useEffectEvent((fix: Fix) =>
    send(fix).catch(error => {
      // It has closed, and a journey may have become an alert. Any other failure the next ping mends.
      if ([404, 409].includes(toFailure(error).status)) {
        dispatch(api.util.invalidateTags(['alerts', 'journeys', 'volunteers']));
      }
    }),
  );
  useEffect(() => sendPings(interval, fix => ping(fix)), [interval]);
  return null;
}

/** Sends the location for the user's own alerts, journey and volunteer duty. */
export function LocationSharingTask() {
  const dispatch = useAppDispatch();
  const alerts = useOpenAlerts();
  const journeys = useJourneysQuery();
  const onDuty = useOwnVolunteeringQuery().data?.onDuty ?? false;
  const hasUnsent = useAppSelector(({ outgoingAlerts: { sos, panic } }) =>
    [sos, panic].some(isUnsent),
  );
  const ownAlerts = alerts.data?.items.filter(({ role }) => role === 'owner') ?? [];
  const journey = journeys.data?.journeys.find(({ mine }) => mine);

  // While a journey turns into an SOS, there is a moment when neither list shows it.
  const isSharing = hasUnsent || ownAlerts.length > 0 || !!journey || onDuty;
  const isUnsure = [alerts, journeys].some(list => list.isFetching || list.isError);
  const [staysAwake, setStaysAwake] = useState(false);
  if (staysAwake !== (isSharing || (staysAwake && isUnsure))) {
    setStaysAwake(!staysAwake);
  }
  useStayAwake(staysAwake);

  async function pingJourney({ id: journeyId, state }: Journey, body: Fix) {
    const answer = await callApi(journeysApi.ping, { params: { journeyId }, body });
    if (answer.state !== state) {
      dispatch(api.util.invalidateTags(['alerts', 'journeys']));
    }
  }

  return (
    <>
      {ownAlerts.map(({ id: alertId }) => (
        <Pings
          key={alertId}
          send={body => callApi(alertsApi.ping, { params: { alertId }, body })}
        />
      ))}
      {journey && <Pings key={journey.id} send={body => pingJourney(journey, body)} />}
      {onDuty && (
        <Pings
          interval={VOLUNTEER_PING_INTERVAL}
          send={body => callApi(volunteersApi.ping, { body })}
        />
      )}
    </>
  );
}
