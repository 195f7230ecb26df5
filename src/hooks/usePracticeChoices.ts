import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  countSchema,
  steppedCount,
  typedCountSchema,
} from '../../core/practice/count';
import { poolFilterSchema, type PoolFilter } from '../../core/practice/filter';
import { survivingScope } from '../../core/practice/scope';
import { feedbackSchema, type Feedback } from '../../core/records/attempt';
import type { Subject } from '../../core/records/content';
import { useChoice } from './useChoice';

const FIRST_FILTER: PoolFilter = { scope: [], source: 'all' };
const FIRST_COUNT = 20;

const countFormSchema = z.object({ count: typedCountSchema });

export interface CountField {
  text: string;
  /** Undefined while the text is not a count. */
  value: number | undefined;
  invalid: boolean;
  /** More than a practice can hold was typed, and has been brought down. */
  limited: boolean;
  type(text: string): void;
  step(direction: 1 | -1): void;
}

interface PracticeChoices {
  filter: PoolFilter;
  changeFilter(change: Partial<PoolFilter>): void;
  feedback: Feedback;
  setFeedback(feedback: Feedback): void;
  count: CountField;
}

function useCountField(): CountField {
  const [lastValid, remember] = useChoice(
    'practiceCount',
    countSchema,
    FIRST_COUNT,
  );
  const [limited, setLimited] = useState(false);
  const { control } = useForm({
    resolver: zodResolver(countFormSchema),
    mode: 'onChange',
    defaultValues: { count: String(lastValid) },
  });
  const { field, fieldState } = useController({ control, name: 'count' });

  function type(text: string): void {
    const typed = typedCountSchema.safeParse(text).data;
    field.onChange(typed?.limited ? String(typed.value) : text);
    setLimited(typed?.limited ?? false);
    if (typed) remember(typed.value);
  }

  return {
    text: field.value,
    value: typedCountSchema.safeParse(field.value).data?.value,
    invalid: fieldState.invalid,
    limited,
    type,
    step: direction => type(String(steppedCount(lastValid, direction))),
  };
}

/** The builder's form, which opens as it was left. */
export function usePracticeChoices(
  subjects: readonly Subject[],
): PracticeChoices {
  const [remembered, remember] = useChoice(
    'practiceFilter',
    poolFilterSchema,
    FIRST_FILTER,
  );
  const [feedback, setFeedback] = useChoice<Feedback>(
    'practiceFeedback',
    feedbackSchema,
    'immediate',
  );
  const filter = useMemo(
    () => ({
      ...remembered,
      scope: survivingScope(remembered.scope, subjects),
    }),
    [remembered, subjects],
  );
  return {
    filter,
    changeFilter: change => remember({ ...filter, ...change }),
    feedback,
    setFeedback,
    count: useCountField(),
  };
}
