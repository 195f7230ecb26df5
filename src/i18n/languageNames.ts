import type { Language } from '../../core/records/account';

/** Each in its own words, for those who cannot read the current one. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  it: 'Italiano',
  en: 'English',
};
