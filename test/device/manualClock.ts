/** Lets every pending promise run. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** A clock that moves only when told to, running what falls due on the way. */
export class ManualClock {
  private time = Date.parse('2027-01-12T08:00:00Z');
  private readonly timers = new Set<{ at: number; task: () => void }>();

  now = () => this.time;

  schedule = (task: () => void, delayMs: number) => {
    const timer = { at: this.time + delayMs, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  async advance(ms: number) {
    const until = this.time + ms;
    for (;;) {
      await settle();
      const [next] = [...this.timers].sort((a, b) => a.at - b.at);
      if (!next || next.at > until) break;
      this.timers.delete(next);
      this.time = Math.max(this.time, next.at);
      next.task();
    }
    this.time = until;
  }

  /** Time passes with everything suspended; overdue timers run afterwards. */
  async jump(ms: number) {
    this.time += ms;
    await this.advance(0);
  }
}
