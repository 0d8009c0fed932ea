import { MINUTE } from '@school-safety/core/common';
import { timeOf } from './agenda';
import type { Scene } from './scene';

const GATES_OPEN = timeOf('07:00');
const GATES_CLOSE = timeOf('16:00');

/** Each gate loses its network in both rushes, and one always misses the cut-off. */
export function planNetwork({ random: dice, agenda, gates }: Scene): void {
  const random = dice.stream('network');
  const within = (from: string, until: string) => random.between(timeOf(from), timeOf(until));
  const backAt = random.chance(0.3) ? within('14:05', '14:40') : within('09:05', '10:30');
  random.pick(gates).outages.push([within('07:35', '07:55'), backAt]);

  for (const gate of gates) {
    for (const start of [within('07:20', '08:50'), within('13:55', '14:30')]) {
      gate.outages.push([start, start + random.between(2, 25) * MINUTE]);
    }
    const keepSyncing = (at: number) =>
      agenda.plan(at, gate, async () => {
        await gate.sync();
        if (at < GATES_CLOSE || gate.waiting > 0) {
          keepSyncing(at + (gate.waiting > 0 && gate.online ? 1 : 5) * MINUTE);
        }
      });
    agenda.plan(GATES_OPEN, gate, () => gate.checkIn());
    keepSyncing(GATES_OPEN);
  }
}
