const EXCERPT_LENGTH = 60;

export function figure(count: number | bigint): string {
  return count.toLocaleString('en');
}

export function counted(count: number, noun: string): string {
  const plural = noun.endsWith('s') ? `${noun}es` : `${noun}s`;
  return `${figure(count)} ${count === 1 ? noun : plural}`;
}

/** Someone's text in a message: quoted, short, and free of terminal controls. */
export function quoted(text: string): string {
  const line = text.replace(/\p{Cc}+/gu, ' ');
  return `"${line.slice(0, EXCERPT_LENGTH)}${line.length > EXCERPT_LENGTH ? '…' : ''}"`;
}

/** The system's or PostgreSQL's code for a failure, such as ENOENT. */
export function codeOf(error: unknown): string {
  return String(Object(error).code);
}

export function messageOf(error: unknown): string {
  return String(Object(error).message || codeOf(error));
}
