import { MessageChannel, Worker } from 'node:worker_threads';
import { MINUTE, Problem } from '@school-safety/core/common';
import type { RosterReading } from '@school-safety/core/roster';
import type { Answer, Order } from './reading-thread';

/** Long enough for the import that follows a preview. */
const KEEP_THREAD_FOR = MINUTE;

let thread: Worker | undefined;
let underWay = 0;
let retirement: NodeJS.Timeout | undefined;

function startThread(): Worker {
  const worker = new Worker(new URL('./roster-worker.js', import.meta.url), { execArgv: [] });
  worker.unref();
  return worker.on('error', retire);
}

function retire(): void {
  void thread?.terminate();
  thread = undefined;
}

async function ask(order: Omit<Order, 'replyTo'>): Promise<Answer> {
  const worker = (thread ??= startThread());
  const { port1: inbox, port2: replyTo } = new MessageChannel();
  clearTimeout(retirement);
  underWay++;
  try {
    return await new Promise((resolve, reject) => {
      inbox.once('message', resolve);
      inbox.once('close', () => reject(new Error('The thread that reads rosters has stopped')));
      worker.postMessage({ ...order, replyTo } satisfies Order, [replyTo]);
    });
  } finally {
    inbox.close();
    if (--underWay === 0) retirement = setTimeout(retire, KEEP_THREAD_FOR).unref();
  }
}

/** Reads a file on another thread: a large one takes seconds, which no gate or SOS can spare. */
export async function readUpload(upload: Omit<Order, 'replyTo'>): Promise<RosterReading> {
  const answer = await ask(upload);
  if ('problem' in answer) {
    const { status, code, title, values, fields } = answer.problem;
    throw new Problem(status, code, title, { values, fields });
  }
  if ('error' in answer) {
    throw answer.error;
  }
  return answer.reading;
}
