/** Where the stand-ins keep their data in localStorage. Flows write there too. */
export const CLOCK_OFFSET_KEY = 'clock-offset-ms';
export const SECURE_PREFIX = 'secure:';
