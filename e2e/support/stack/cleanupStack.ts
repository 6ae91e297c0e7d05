/** Releases resources in the reverse order of their acquisition. */
export class CleanupStack {
  private readonly callbacks: (() => Promise<unknown>)[] = [];

  add(callback: () => Promise<unknown>): void {
    this.callbacks.unshift(callback);
  }

  /** A failed callback is logged and does not stop the others. */
  async release(): Promise<void> {
    for (const callback of this.callbacks.splice(0)) await callback().catch(console.error);
  }
}
