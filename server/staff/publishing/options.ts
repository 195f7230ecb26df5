/** A lone space is left unmatched, which is several times quicker on prose. */
export function singleSpaced(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ');
}

/** Spacing, a final stop and capitals make no other answer, except in symbols such as Aa and AA. */
function gistOf(option: string): string {
  return singleSpaced(option.normalize('NFC'))
    .trim()
    .replace(/[.;]$/, '')
    .replaceAll('’', "'")
    .replace(/\p{L}{5,}|\p{Lu}\p{Ll}{2,}/gu, word => word.toLowerCase());
}

/** For each of `options`, where the same answer is in `others`, or -1. */
export function positionsIn(
  options: readonly string[],
  others: readonly string[],
): number[] {
  const gists = others.map(gistOf);
  return options.map(option => gists.indexOf(gistOf(option)));
}

/** For each option, the first that is the same answer: itself, unless it is a repeat. */
export function firstPositions(options: readonly string[]): number[] {
  const gists = options.map(gistOf);
  return gists.map(gist => gists.indexOf(gist));
}

export function isReordered(
  before: readonly string[],
  after: readonly string[],
): boolean {
  return positionsIn(before, after).some((now, was) => now >= 0 && now !== was);
}
