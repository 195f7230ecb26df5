import { emailSchema } from '../../core/records/account';
import type { ConnectApi } from '../../src/services/api/Api';
import type { Clock } from '../../src/services/deviceServices';
import { MemoryApi, type Serve } from './MemoryApi';
import { Network } from './Network';
import { publish, type Content } from './publishing';
import {
  emptyState,
  stateFromJson,
  stateToJson,
  type SentMail,
  type State,
} from './state';

export interface MemoryBackendOptions {
  clock: Clock;
  /** Published on top of the snapshot, if there is one. */
  content: Content;
  /** What `snapshot()` gave. */
  snapshot?: string | null;
  /** Told after anything that may have changed the snapshot. */
  onChange?(): void;
  onMail?(mail: SentMail): void;
}

/** The server and its database in memory, for any number of phones and accounts. */
export class MemoryBackend {
  /** The network of the phones that `connect` serves. */
  readonly network: Network;
  readonly connect: ConnectApi;
  readonly mails: SentMail[] = [];
  private readonly state: State;
  private readonly serve: Serve;

  constructor({
    clock,
    content,
    snapshot,
    onChange,
    onMail,
  }: MemoryBackendOptions) {
    const state = snapshot ? stateFromJson(snapshot) : emptyState();
    const sendMail = (mail: SentMail) => {
      this.mails.push(mail);
      onMail?.(mail);
    };
    const context = () => ({ state, now: clock.now(), sendMail });
    publish(context(), content);

    this.state = state;
    this.serve = handle => {
      try {
        return handle(context());
      } finally {
        onChange?.();
      }
    };
    this.network = new Network(clock);
    this.connect = this.connectOver(this.network);
  }

  /** For a phone whose network fails apart from the others'. */
  connectOver(network: Network): ConnectApi {
    return binding => new MemoryApi(this.serve, network, binding);
  }

  /** Adds or updates content. A changed key rescores the attempts that hold it. */
  publish(content: Content): void {
    this.serve(context => publish(context, content));
  }

  enrol(email: string): void {
    this.serve(({ state }) =>
      state.enrolments.set(emailSchema.parse(email), { endedAt: null }),
    );
  }

  unenrol(email: string): void {
    this.serve(({ state, now }) => {
      const enrolment = state.enrolments.get(emailSchema.parse(email));
      if (enrolment) enrolment.endedAt ??= now;
    });
  }

  /** Every phone's next call needs a refresh. */
  expireAccessTokens(): void {
    this.serve(({ state }) => state.accessTokens.clear());
  }

  /** Every phone's next call signs it out. */
  expireSessions(): void {
    this.serve(({ state }) => state.sessions.splice(0));
  }

  lastCode(email: string): string {
    const mail = this.mails.filter(({ to }) => to === email).pop();
    if (!mail) throw new Error(`No mail has been sent to ${email}`);
    return mail.code;
  }

  snapshot(): string {
    return stateToJson(this.state);
  }
}
