import type { Language, UserProfile } from '../../core/records/account';
import { preparedStatement, type Queries } from '../db/database';
import {
  CALLER_COLUMNS,
  CALLER_TABLES,
  callerFromRow,
  signedOut,
  type CallerRow,
} from './caller';

const selectProfile = preparedStatement<
  [sessionId: string],
  CallerRow & { email: string; language: Language; created_at: Date }
>(
  'profile',
  `select ${CALLER_COLUMNS}, users.email, language, created_at
   from ${CALLER_TABLES} where sessions.id = $1`,
);

export async function readProfile(
  db: Queries,
  sessionId: string,
): Promise<UserProfile> {
  const [row] = await selectProfile(db, sessionId);
  if (!row) throw signedOut();
  const { uid, enrolled, dataEpoch } = callerFromRow(row);
  return {
    uid,
    email: row.email,
    enrolled,
    language: row.language,
    createdAt: row.created_at.toISOString(),
    emailConfirmed: row.email_confirmed_at !== null,
    dataEpoch,
  };
}
