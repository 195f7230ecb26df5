import { unavailable } from './errors';

/** A lecture hall that unlocks at once fits. */
export const MAX_WAITING = 2_000;
/** Half of what a phone waits, so that it hears when to come back. */
export const MAX_WAIT_MS = 5_000;
/** So that work goes on however many connections keep coming. */
export const ACCEPTS_PER_START = 16;

type Proceed = (refusal?: Error) => void;

/**
 * Where requests wait, unread, while the server is busy or is taking new
 * connections. Node accepts one connection in each turn of its event loop, and
 * work makes the turns long: a crowd would otherwise stay in the kernel's
 * queue, where it can be neither counted nor turned away.
 */
export class WaitingRoom {
  private readonly isBusy: () => boolean;
  private readonly waiting: { proceed: Proceed; deadline: number }[] = [];
  private isAttended: boolean = false;
  private hasJustAccepted: boolean = false;
  private acceptsSinceStart: number = 0;

  constructor(isBusy: () => boolean) {
    this.isBusy = isBusy;
  }

  noteConnection(): void {
    this.hasJustAccepted = true;
    this.acceptsSinceStart++;
    this.attend();
  }

  enter(proceed: Proceed): void {
    if (!this.isAttended && !this.isBusy()) return proceed();
    if (this.waiting.length >= MAX_WAITING) return proceed(unavailable());
    this.waiting.push({ proceed, deadline: performance.now() + MAX_WAIT_MS });
    this.attend();
  }

  private attend(): void {
    if (this.isAttended) return;
    this.isAttended = true;
    if (this.isBusy()) setTimeout(() => this.takeTurn(), 1);
    else setImmediate(() => this.takeTurn());
  }

  private takeTurn(): void {
    const { waiting, hasJustAccepted } = this;
    while (waiting[0] && waiting[0].deadline <= performance.now()) {
      waiting.shift()?.proceed(unavailable());
    }
    const givesWay =
      hasJustAccepted && this.acceptsSinceStart < ACCEPTS_PER_START;
    if (!givesWay && !this.isBusy()) {
      this.acceptsSinceStart = 0;
      waiting.shift()?.proceed();
    }
    this.isAttended = this.hasJustAccepted = false;
    if (hasJustAccepted || waiting.length > 0) this.attend();
  }
}
