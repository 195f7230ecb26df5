import { createContext, type Context, type ReactNode } from 'react';

/** What every page shows under its top bar, such as the offline strip. */
export const PageBannerContext: Context<ReactNode> =
  createContext<ReactNode>(null);
