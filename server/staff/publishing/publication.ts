import type { Transaction } from 'kysely';
import type { AuthoredSimulation } from '../../../core/records/content';
import type { Rescoring } from '../../db/rescore';
import type { Tables } from '../../db/tables';
import type { Findings } from '../findings';
import type { Progress } from './batches';
import type { StoredContent } from './storedContent';

export interface PublishSettings {
  /** Where image paths start from. */
  imageFolder: string;
  dryRun?: boolean;
  regrade?: boolean;
  progress?: Progress;
}

/** One publish under way. */
export interface Publication {
  trx: Transaction<Tables>;
  revision: number;
  stored: StoredContent;
  findings: Findings;
  settings: PublishSettings;
}

export interface Counts {
  added: number;
  changed: number;
  unchanged: number;
}

export interface PublishReport {
  subjects: Counts;
  questions: Counts;
  simulations: Counts;
  /** The simulations that were added or changed. */
  papers: AuthoredSimulation[];
  regrade: Rescoring & { keys: number };
  notes: string[];
}
