/**
 * Tells of shutdown. An AbortSignal would do, but it searches a list at each new listener, and
 * every held poll listens.
 */
export class Closing {
  aborted = false;
  private readonly listeners = new Set<() => void>();

  onAbort(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  abort(): void {
    this.aborted = true;
    this.listeners.forEach(listener => listener());
  }
}
