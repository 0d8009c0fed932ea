import { pickupApi } from '@school-safety/core/pickup';
import { api, mutation, pagedQuery, query, type Tag } from '../api';

const OWN = { invalidates: ['pickup'] satisfies Tag[] };
const DECIDES = { invalidates: ['pickup', 'attendance', 'office', 'alerts'] satisfies Tag[] };
const QUEUES = { invalidates: [...DECIDES.invalidates, 'gateList'] satisfies Tag[] };

export const {
  usePickupBoardQuery,
  usePickupHistoryInfiniteQuery,
  useOwnPickupsQuery,
  useReleaseBatchMutation,
  useReleaseChildMutation,
  useRequeueChildMutation,
  useCheckOutChildrenMutation,
  useIssuePickupCodeMutation,
  useTextPickupCodeMutation,
  useApprovePickupMutation,
  useRejectPickupMutation,
  useDropPickupCheckMutation,
  useUndoHandoverMutation,
  useAskEarlyPickupMutation,
  useCancelEarlyPickupMutation,
  useDeclineEarlyPickupMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    pickupBoard: query(build, pickupApi.board, { tags: ['pickup', 'school', 'live'] }),
    pickupHistory: pagedQuery(build, pickupApi.history, { tags: ['pickup'] }),
    ownPickups: query(build, pickupApi.mine, { tags: ['pickup', 'live'], keepOffline: true }),
    releaseBatch: mutation(build, pickupApi.releaseBatch, QUEUES),
    releaseChild: mutation(build, pickupApi.releaseChild, QUEUES),
    requeueChild: mutation(build, pickupApi.requeue, QUEUES),
    checkOutChildren: mutation(build, pickupApi.checkOut, DECIDES),
    issuePickupCode: mutation(build, pickupApi.issueCode, OWN),
    textPickupCode: mutation(build, pickupApi.textCode),
    approvePickup: mutation(build, pickupApi.approve, DECIDES),
    rejectPickup: mutation(build, pickupApi.reject, DECIDES),
    dropPickupCheck: mutation(build, pickupApi.dropCheck, OWN),
    undoHandover: mutation(build, pickupApi.undo, QUEUES),
    askEarlyPickup: mutation(build, pickupApi.askEarly, OWN),
    cancelEarlyPickup: mutation(build, pickupApi.cancelEarly, OWN),
    declineEarlyPickup: mutation(build, pickupApi.declineEarly, OWN),
  }),
});
