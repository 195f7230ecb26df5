import { emailSchema } from '../../core/records/account';
import type { Queries } from '../db/database';
import { endEnrolments, startEnrolments } from '../db/enrolments';

export interface EnrolmentReport {
  changed: string[];
  /** Those that already were as asked. */
  unchanged: string[];
}

function distinctAddresses(emails: readonly string[]): string[] {
  return [...new Set(emails.map(email => emailSchema.parse(email)))].sort();
}

function reportOn(
  addresses: readonly string[],
  changedRows: readonly { email: string }[],
): EnrolmentReport {
  const changed = new Set(changedRows.map(row => row.email));
  return {
    changed: [...changed],
    unchanged: addresses.filter(address => !changed.has(address)),
  };
}

/** An address need not have registered. It counts as enrolled once it is confirmed. */
export async function enrol(
  db: Queries,
  emails: readonly string[],
): Promise<EnrolmentReport> {
  const addresses = distinctAddresses(emails);
  return reportOn(addresses, await startEnrolments(db, addresses));
}

/** Work done before `endedAt` is still accepted. */
export async function unenrol(
  db: Queries,
  emails: readonly string[],
  endedAt: Date = new Date(),
): Promise<EnrolmentReport> {
  const addresses = distinctAddresses(emails);
  return reportOn(addresses, await endEnrolments(db, addresses, endedAt));
}
