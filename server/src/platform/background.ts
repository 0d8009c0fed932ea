import type { FastifyBaseLogger } from 'fastify';

/** Work that outlives a request. It is tracked so that shutdown can wait for it. */
export class Background {
  private readonly running = new Map<string, Promise<void>>();
  private readonly again = new Map<string, () => Promise<unknown>>();

  constructor(private readonly log: FastifyBaseLogger) {}

  /** Tasks of one name never overlap: calls during a run lead to one more run after it. */
  run(name: string, task: () => Promise<unknown>): void {
    if (this.running.has(name)) {
      this.again.set(name, task);
      return;
    }
    const finished = Promise.resolve()
      .then(task)
      .catch((error: unknown) => this.log.error({ err: error, task: name }, 'task failed'))
      .then(() => {
        this.running.delete(name);
        const next = this.again.get(name);
        if (next) {
          this.again.delete(name);
          this.run(name, next);
        }
      });
    this.running.set(name, finished);
  }

  async idle(): Promise<void> {
    while (this.running.size > 0) {
      await Promise.all(this.running.values());
    }
  }
}
