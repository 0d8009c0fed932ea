import { Problem } from '@school-safety/core/common';
import {
  pickupApi,
  stateAt,
  type OfflineHandover,
  type PickupCheck,
  type Proof,
} from '@school-safety/core/pickup';
import type { Account } from './account';
import type { GatePhone } from './gate-phone';

/** What a call came to, in one word: its outcome, or the code of its refusal. */
export const outcomeOf = (call: Promise<{ outcome: string }>): Promise<string> =>
  call.then(
    answer => answer.outcome,
    error => (error instanceof Problem ? error.code : Promise.reject(error)),
  );

/** The pickup side of a guard's phone. */
export class PickupDesk {
  private known = new Set<string>();
  private queue: OfflineHandover[] = [];

  constructor(
    readonly gate: GatePhone,
    private readonly account: Account,
  ) {}

  get waiting(): number {
    return this.queue.length;
  }

  verify(proof: Proof) {
    return this.gate.guard.call(pickupApi.verify, { body: { gateId: this.gate.gateId, proof } });
  }

  /** Verifies someone with every right, and queues any of their children who is held but here. */
  async admit(proof: Proof, present: string[]): Promise<PickupCheck> {
    const { guard } = this.gate;
    const check = await this.match(proof);
    const held = check.children.filter(child => child.hold && present.includes(child.studentId));
    for (const { studentId, hold } of held) {
      const params = { studentId };
      this.account.count(`children queued at the gate: ${hold}`);
      if (hold === 'rejected') {
        await guard.call(pickupApi.requeue, { params });
      } else {
        await guard.call(pickupApi.releaseChild, { params, body: { confirmHere: true } });
        this.account.storyOf(studentId)?.seen();
      }
    }
    return held.length > 0 ? this.match(proof) : check;
  }

  approve({ checkId }: PickupCheck, studentIds: string[]): Promise<string> {
    const body = { studentIds, idDocument: 'government_id' } as const;
    return outcomeOf(this.gate.guard.call(pickupApi.approve, { params: { checkId }, body }));
  }

  reject({ checkId }: PickupCheck): Promise<string> {
    const body = { reason: 'not_the_person' } as const;
    return outcomeOf(this.gate.guard.call(pickupApi.reject, { params: { checkId }, body }));
  }

  knowsReleased(studentId: string): boolean {
    return this.known.has(studentId);
  }

  handOverOffline(studentId: string, guardianshipId: string, at: Date): void {
    this.queue.push({
      clientId: `offline.${studentId}`,
      at: at.toISOString(),
      gateId: this.gate.gateId,
      studentId,
      guardianshipId,
      idDocument: 'government_id',
    });
  }

  async refreshList(): Promise<void> {
    const { children, states } = await this.gate.guard.call(pickupApi.gateList, { query: {} });
    const released = children?.filter((_, index) => stateAt(states, index) === 'released');
    this.known = new Set(released?.map(child => child.studentId));
  }

  /** Sends the queue twice at once, as a phone that gave up on a slow answer would. */
  async sync(): Promise<void> {
    const handovers = this.queue.splice(0, 25);
    if (handovers.length === 0) {
      return;
    }
    const send = () => this.gate.guard.call(pickupApi.syncOffline, { body: { handovers } });
    for (const { results } of await Promise.all([send(), send()])) {
      const failed = results.filter(result => result.outcome !== 'handed_over');
      this.account.expect('The list of rightful offline handovers that failed', failed, []);
    }
    handovers.forEach(({ studentId, at }) =>
      this.account.storyOf(studentId)?.handedOver(Date.parse(at)),
    );
  }

  private async match(proof: Proof): Promise<PickupCheck> {
    const answer = await this.verify(proof);
    if (answer.outcome !== 'match') {
      throw new Error(`A valid code was rejected as ${answer.reason}`);
    }
    return answer;
  }
}
