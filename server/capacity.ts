/** A national cohort, with some to spare. */
export const MAX_PHONES_REMEMBERED = 25_000;
