import { CutOffCloud, Envelope, Padlock, TornSheet } from './access';
import {
  Clipboard,
  FirstSimulation,
  Magnifier,
  RisingChart,
  Rosette,
  StarredCard,
  Target,
} from './study';

/** Each is drawn on 320 by 250, and inherits a white fill and a black line. */
export const drawings = {
  clipboard: Clipboard,
  firstSimulation: FirstSimulation,
  progress: RisingChart,
  favorites: StarredCard,
  search: Magnifier,
  goal: Target,
  allClear: Rosette,
  offline: CutOffCloud,
  error: TornSheet,
  lock: Padlock,
  mail: Envelope,
} as const;

export type IllustrationName = keyof typeof drawings;
