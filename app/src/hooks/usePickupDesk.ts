import {
  pickupApi,
  type HandedOver,
  type PickupCheck,
  type Proof,
  type Refusal,
} from '@school-safety/core/pickup';
import { useRef, useState } from 'react';
import { useAppDispatch } from '../redux/hooks';
import { callApi, isUnreachable, toFailure, type ApiFailure } from '../services/api';
import { signalDoubt } from '../services/gate/gate-signals';
import { SLOW_CALL } from '../services/gate/link-quality';
import { online } from '../services/network/connection';
import { noteStates, type ChildAtGate } from '../services/pickup/gate-list';
import { queueRefusal, type Encounter } from '../services/pickup/offline-decisions';
import { useDropPickupCheckMutation } from '../services/pickup/pickup-api';

export type OfflineEncounter = Encounter & { child: ChildAtGate };

/** Where the guard is with the person in front of them. */
export type Step =
  | { name: 'ready'; failure?: ApiFailure; last?: HandedOver }
  | { name: 'looking' }
  | { name: 'deciding'; check: PickupCheck; proof: Proof }
  | { name: 'decidingOffline'; encounter: OfflineEncounter }
  | { name: 'refused'; refusal: Pick<Refusal, 'reason' | 'collector'>; queued?: boolean };

export type PickupDesk = ReturnType<typeof usePickupDesk>;

/** Takes one person at a time from their proof to the guard's decision. */
export function usePickupDesk(gateId: string) {
  const dispatch = useAppDispatch();
  const [dropCheck] = useDropPickupCheckMutation();
  const [step, setStep] = useState<Step>({ name: 'ready' });
  const isAsking = useRef(false);

  function settle(answer: HandedOver | Refusal) {
    const studentIds = answer.children.map(child => child.studentId);
    dispatch(noteStates(studentIds, answer.outcome));
    if (answer.outcome === 'rejected') {
      signalDoubt();
      setStep({ name: 'refused', refusal: answer });
    } else {
      setStep({ name: 'ready', last: answer });
    }
  }

  async function ask(proof: Proof, withoutNetwork?: () => void) {
    if (isAsking.current) {
      return;
    }
    isAsking.current = true;
    setStep({ name: 'looking' });
    const options = withoutNetwork && { timeout: SLOW_CALL };
    try {
      const answer = await callApi(pickupApi.verify, { body: { gateId, proof } }, options);
      if (answer.outcome === 'match') {
        setStep({ name: 'deciding', check: answer, proof });
      } else {
        settle(answer);
      }
    } catch (error) {
      if (withoutNetwork && isUnreachable(error)) {
        withoutNetwork();
      } else {
        signalDoubt();
        setStep({ name: 'ready', failure: toFailure(error) });
      }
    } finally {
      isAsking.current = false;
    }
  }

  function meetOffline(encounter: OfflineEncounter) {
    if (encounter.person.stop) {
      dispatch(queueRefusal(encounter, { reason: 'other' }));
      signalDoubt();
      const refusal = { reason: 'stop', collector: encounter.person } as const;
      setStep({ name: 'refused', refusal, queued: true });
    } else {
      setStep({ name: 'decidingOffline', encounter });
    }
  }

  const drop = async () =>
    step.name === 'deciding' && dropCheck({ params: { checkId: step.check.checkId } });

  return {
    step,
    settle,
    verify: (proof: Proof) => void ask(proof),
    /** Asks the server about someone tapped on the list, or goes on without it. */
    pick(picked: Omit<OfflineEncounter, 'gateId'>) {
      const offline = () => meetOffline({ ...picked, gateId });
      const proof = { method: 'list', guardianshipId: picked.person.guardianshipId } as const;
      return online.get() ? void ask(proof, offline) : offline();
    },
    /** Checks the same proof again, after a held child has joined the queue. */
    async recheck() {
      if (step.name === 'deciding') {
        await drop();
        await ask(step.proof);
      }
    },
    fail: (code: string) => setStep({ name: 'ready', failure: { status: 400, code } }),
    finish() {
      void drop();
      setStep({ name: 'ready' });
    },
  };
}
