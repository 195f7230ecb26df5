import { DatabaseError } from 'pg';

/** SQLSTATEs for a lost or refused connection, a standby, a deadlock, no resources and a shutdown. */
const PASSING_STATES = /^(08|25006|40|53|55|57)/;
/** The driver gives these no code. */
const LOST_CONNECTION =
  /^Connection terminated|not queryable$|^timeout exceeded when trying to connect/;

/** Whether the same request may work once the database is back. */
export function isDatabaseOutage(error: Error): boolean {
  if (error instanceof DatabaseError) {
    return PASSING_STATES.test(error.code ?? '');
  }
  // A host with several addresses fails with one error for each.
  return (
    'syscall' in error ||
    'errors' in error ||
    LOST_CONNECTION.test(error.message)
  );
}
