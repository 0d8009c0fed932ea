/** Wakes whoever waits on a topic such as `inbox:<userId>`. It carries no data: reread the rows. */
export interface Bus {
  /** Call after the commit. Listeners in this process run at once, those in others soon after. */
  publish(topic: string): void;
  /** Returns the function that unsubscribes. A listener may be woken when nothing has changed. */
  subscribe(topic: string, listener: () => void): () => void;
}

export class LocalBus implements Bus {
  private readonly listeners = new Map<string, Set<() => void>>();

  publish(topic: string): void {
    this.wake(topic);
  }

  subscribe(topic: string, listener: () => void): () => void {
    const listeners = this.listeners.get(topic) ?? new Set();
    this.listeners.set(topic, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listeners.delete(topic);
    };
  }

  protected wake(topic: string): void {
    for (const listener of [...(this.listeners.get(topic) ?? [])]) listener();
  }

  protected wakeAll(): void {
    for (const topic of [...this.listeners.keys()]) this.wake(topic);
  }
}
