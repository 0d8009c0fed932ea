import {
  packStates,
  pickupApi,
  stateAt,
  type GateList,
  type ListedChild,
  type PickupState,
} from '@school-safety/core/pickup';
import type { AppThunk } from '../../redux/store';
import type { Queued } from '../../redux/sync-slice';
import { api, callApi, toFailure } from '../api';

/** The list as a phone keeps it: whole, though the server sends its children only on a change. */
export type HeldList = GateList & { children: ListedChild[] };
export type ChildAtGate = ListedChild & { state: PickupState };

async function refresh(gateId: string | undefined, held: HeldList | undefined): Promise<HeldList> {
  const ask = (version?: string) => callApi(pickupApi.gateList, { query: { gateId, version } });
  const answer = await ask(held?.version);
  if (answer.children && gateId) {
    // Tells the office that this gate has the change. If it is lost, the next refresh says so.
    ask(answer.version).catch(() => {});
  }
  return { ...answer, children: answer.children ?? held?.children ?? [] };
}

const CACHE_KEY = 'pickupGateList';

const gateListApi = api.injectEndpoints({
  endpoints: build => ({
    pickupGateList: build.query<HeldList, { gateId?: string }>({
      queryFn: ({ gateId }, { getState }) => {
        const { queries } = (getState() as { api: ReturnType<typeof api.reducer> }).api;
        return refresh(gateId, queries[CACHE_KEY]?.data as HeldList | undefined).then(
          data => ({ data, meta: { keepOffline: true } }),
          error => ({ error: toFailure(error) }),
        );
      },
      // Every gate has the same list, so changing gates offline keeps it.
      serializeQueryArgs: () => CACHE_KEY,
      providesTags: ['gateList', 'guardians', 'students'],
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const { usePickupGateListQuery } = gateListApi;

/** Marks what this phone has just decided, in case the network fails before the next refresh. */
export const noteStates =
  (studentIds: string[], state: PickupState): AppThunk =>
  dispatch => {
    dispatch(
      gateListApi.util.updateQueryData('pickupGateList', {}, list => {
        list.states = packStates(
          list.children.map(({ studentId }, index) =>
            studentIds.includes(studentId) ? state : stateAt(list.states, index),
          ),
        );
      }),
    );
  };

/** Each child as last known today: from the list if it is today's, and from unsent handovers. */
export function childrenAtGate(
  list: HeldList,
  pending: Queued[],
  today: string,
  dayOf: (at: string) => string,
): ChildAtGate[] {
  const given = new Set(
    pending.flatMap(({ kind, body }) =>
      kind === 'handover' && dayOf(body.at) === today ? body.studentId : [],
    ),
  );
  return list.children.map((child, index) => {
    const listed = list.day === today ? stateAt(list.states, index) : 'waiting';
    return { ...child, state: given.has(child.studentId) ? 'handed_over' : listed };
  });
}
