import { recordDeleted, refuseIfErased } from '../../core/access/erasure';
import {
  goalDetailsSchema,
  goalSchema,
  goalUploadSchema,
  type Goal,
  type GoalDetails,
  type GoalUpload,
} from '../../core/records/goal';
import { Refusal } from '../../core/refusal';
import { checked } from './checked';
import { firstSpelling } from './firstSpelling';
import type { Account, UserContext } from './state';

const patchSchema = goalDetailsSchema.partial();

function knownId({ goals, deletedGoalIds }: Account, id: string): string {
  return firstSpelling(id, [...goals.keys(), ...deletedGoalIds]);
}

export function list({ account }: UserContext): Goal[] {
  return [...account.goals.values()].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
}

export function put({ account }: UserContext, sent: GoalUpload): Goal {
  const upload = checked(goalUploadSchema, sent);
  upload.id = knownId(account, upload.id);
  if (account.deletedGoalIds.includes(upload.id)) throw recordDeleted();
  refuseIfErased(account, upload.dataEpoch, upload.createdAt);
  const goal: Goal = {
    ...upload,
    uid: account.uid,
    createdAt: new Date(upload.createdAt).toISOString(),
    dataEpoch: account.dataEpoch,
  };
  account.goals.set(goal.id, goal);
  return goal;
}

export function patch(
  { account }: UserContext,
  sentId: string,
  sent: Partial<GoalDetails>,
): Goal {
  const details = checked(patchSchema, sent);
  const id = knownId(account, checked(goalSchema.shape.id, sentId));
  if (account.deletedGoalIds.includes(id)) throw recordDeleted();
  const goal = account.goals.get(id);
  if (!goal) throw new Refusal('not_found', 'There is no such goal');
  return Object.assign(goal, details);
}

export function remove({ account }: UserContext, sentId: string): void {
  const id = knownId(account, checked(goalSchema.shape.id, sentId));
  account.goals.delete(id);
  account.deletedGoalIds.push(id);
}
