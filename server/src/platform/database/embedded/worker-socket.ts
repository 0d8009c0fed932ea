import { Duplex } from 'node:stream';
import { MessageChannel, type Worker } from 'node:worker_threads';

/** What `pg` needs of a socket, carrying PostgreSQL's wire protocol to the worker and back. */
export class WorkerSocket extends Duplex {
  private readonly channel = new MessageChannel();

  constructor(private readonly worker: Worker) {
    super();
    this.channel.port1.on('message', (bytes: Uint8Array) => this.push(bytes));
    this.channel.port1.on('close', () => this.destroy());
  }

  connect(): void {
    this.worker.postMessage(this.channel.port2, [this.channel.port2]);
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): void {}
  ref(): void {}
  unref(): void {}
  override _read(): void {}

  /** `pg` corks the messages of one query, so each post holds whole messages. */
  override _writev(writes: { chunk: Buffer }[], done: () => void): void {
    // A copy: a small Buffer is a view of a shared slab, all of which would be posted.
    const bytes = new Uint8Array(Buffer.concat(writes.map(write => write.chunk)));
    this.channel.port1.postMessage(bytes, [bytes.buffer]);
    done();
  }

  override _final(done: () => void): void {
    this.channel.port1.close();
    done();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    this.channel.port1.close();
    done(error);
  }
}
