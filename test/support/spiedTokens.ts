import type { Tokens } from '../../core/records/account';

/** A `TokenKeeper` that records what an `Api` does to it. */
export function spiedTokens(pair: Tokens) {
  return {
    current: () => pair,
    replace: jest.fn(async (next: Tokens) => void (pair = next)),
    expire: jest.fn(),
  };
}
