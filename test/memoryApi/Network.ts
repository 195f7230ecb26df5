import { Refusal, type RefusalCode } from '../../core/refusal';
import type { Api } from '../../src/services/api/Api';
import type { Cancel, Clock } from '../../src/services/deviceServices';

export type CallName = keyof Api | 'refresh';

export interface Call {
  name: CallName;
  args: unknown[];
  /** What became of the request, even if its reply was then lost. */
  outcome: 'pending' | 'done' | RefusalCode;
}

export interface Fault {
  /** The calls that it strikes; by default all, the refresh too. */
  on?: CallName | CallName[] | ((call: Call) => boolean);
  /** By default it lasts until it is lifted. */
  times?: number;
  /** Before the request arrives. */
  delayMs?: number;
  /** Between the backend's work and its reply. */
  replyDelayMs?: number;
  /** Given in the backend's place; `unreachable` loses the request. */
  refuse?: RefusalCode;
  retryAfterSec?: number;
  /** The backend does the work, and the caller gets `unreachable`. */
  loseReply?: boolean;
  /** A copy of the request arrives this much later, and nobody hears its reply. */
  repeatAfterMs?: number;
}

const WRITES = /^(put|patch|delete|set|erase)/;

/** A copy as JSON carries it, so that phone and backend never share an object. */
function overTheWire<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

function strikes({ on, times = Infinity }: Fault, call: Call): boolean {
  if (times <= 0) return false;
  return typeof on === 'function'
    ? on(call)
    : [on ?? call.name].flat().includes(call.name);
}

function replyOrRefusal<Reply>(serve: () => Reply): Reply | Refusal {
  try {
    return overTheWire(serve());
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** The way from a phone to the backend, with all that can go wrong on it. */
export class Network {
  /** While set, requests and replies are lost, those in flight too. */
  offline = false;
  /** Every request so far, in the order sent. */
  readonly calls: Call[] = [];
  private faults: Fault[] = [];
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** The calls that change a user's records. */
  get writeQueue(): Call[] {
    return this.calls.filter(({ name }) => WRITES.test(name));
  }

  /** A call meets the oldest fault that fits it. The result lifts this one. */
  inject(fault: Fault): Cancel {
    const injected = { ...fault };
    this.faults.push(injected);
    return () => {
      this.faults = this.faults.filter(other => other !== injected);
    };
  }

  heal(): void {
    this.offline = false;
    this.faults = [];
  }

  async carry<Args extends unknown[], Reply>(
    name: CallName,
    given: Args,
    serve: (args: Args) => Reply,
  ): Promise<Reply> {
    const args = overTheWire(given);
    const call: Call = { name, args, outcome: 'pending' };
    this.calls.push(call);
    const fault = this.faultFor(call);
    const arrive = () => replyOrRefusal(() => serve(args));
    if (fault.repeatAfterMs !== undefined) {
      this.clock.schedule(arrive, fault.repeatAfterMs);
    }

    await this.wait(fault.delayMs);
    const refuse = this.offline ? 'unreachable' : fault.refuse;
    const reply = refuse
      ? new Refusal(refuse, `Injected: ${refuse}`, fault.retryAfterSec)
      : arrive();
    call.outcome = reply instanceof Refusal ? reply.code : 'done';

    await this.wait(fault.replyDelayMs);
    if (fault.loseReply || this.offline) {
      throw new Refusal('unreachable', 'No reply came');
    }
    if (reply instanceof Refusal) throw reply;
    return reply;
  }

  private faultFor(call: Call): Fault {
    if (this.offline) return { refuse: 'unreachable' };
    const fault = this.faults.find(each => strikes(each, call)) ?? {};
    if (fault.times !== undefined) fault.times--;
    return fault;
  }

  private wait(ms = 0): Promise<void> {
    return new Promise(resolve =>
      ms > 0 ? this.clock.schedule(resolve, ms) : resolve(),
    );
  }
}
