import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { targetText, typedGoalSchema, type TypedGoal } from '../../core/goals';
import type { GoalDetails } from '../../core/records/goal';

export type GoalForm = UseFormReturn<TypedGoal, unknown, GoalDetails>;

export function useGoalForm(goal: GoalDetails | undefined): GoalForm {
  return useForm({
    resolver: zodResolver(typedGoalSchema),
    defaultValues: {
      specialization: goal?.specialization ?? '',
      city: goal?.city ?? '',
      location: goal?.location ?? '',
      targetScore: goal ? targetText(goal.targetScore) : '',
    },
  });
}
