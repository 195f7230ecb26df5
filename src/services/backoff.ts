const FIRST_DELAY_MS = 2_000;
const LONGEST_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps a lecture hall from retrying in step. */
export function backoffMs(failures: number): number {
  const ceiling = Math.min(
    FIRST_DELAY_MS * 2 ** (failures - 1),
    LONGEST_DELAY_MS,
  );
  return Math.round((ceiling * (1 + Math.random())) / 2);
}
