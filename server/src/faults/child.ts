// The real server in a process of its own, with its clock and its texts in the test's hands.
import { readConfig } from '../hosting/config';
import { startServer } from '../hosting/start';
import type { SmsMessage } from '../platform/sms/sender';

export interface Order {
  now: number;
  sweep: boolean;
}
export type Report = { url: string } | { text: SmsMessage } | { done: true };

const report = (message: Report) => void process.send?.(message);
let now = Number(process.argv[2]);

const { app, url } = await startServer(readConfig(), {
  clock: { now: () => new Date(now) },
  smsSender: { send: async text => report({ text }) },
});
process.on('message', async (order: Order) => {
  await app.ctx.background.idle();
  now = order.now;
  if (order.sweep) await app.runSweeps();
  report({ done: true });
});
process.on('disconnect', () => process.exit(1));
report({ url });
