import { createContext, type Context } from 'react';
import type { Terms } from '../../../core/search/matching';

/** The words to highlight. They go past the rows, so that a letter redraws only their text. */
export const TermsContext: Context<Terms> = createContext<Terms>([]);
