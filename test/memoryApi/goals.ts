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
import type { UserContext } from './state';

const patchSchema = goalDetailsSchema.partial();

export function list({ account }: UserContext): Goal[] {
  return [...account.goals.values()].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
}

export function put({ account }: UserContext, sent: GoalUpload): Goal {
  const upload = checked(goalUploadSchema, sent);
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
  id: string,
  sent: Partial<GoalDetails>,
): Goal {
  const details = checked(patchSchema, sent);
  if (account.deletedGoalIds.includes(id)) throw recordDeleted();
  const goal = account.goals.get(checked(goalSchema.shape.id, id));
  if (!goal) throw new Refusal('not_found', 'There is no such goal');
  return Object.assign(goal, details);
}

export function remove({ account }: UserContext, id: string): void {
  account.goals.delete(checked(goalSchema.shape.id, id));
  account.deletedGoalIds.push(id);
}
