import type { Progress } from '../publishing/batches';

const PROGRESS_EVERY_MS = 1_000;

/** Where a command is run from. */
export interface Terminal {
  env: NodeJS.ProcessEnv;
  /** The command's result. */
  writeOut(text: string): void;
  /** Problems and progress, which stay out of a redirected result. */
  writeErr(text: string): void;
}

export function asLines(lines: readonly string[]): string {
  return lines.map(line => `${line}\n`).join('');
}

export function progressOn(terminal: Terminal): Progress {
  let shownAt = -Infinity;
  return status => {
    if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = performance.now();
    terminal.writeErr(`${status}…\n`);
  };
}
