import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  countSchema,
  steppedCount,
  typedCountSchema,
} from '../../core/practice/count';
import { feedbackSchema, type Feedback } from '../../core/records/attempt';
import { useChoice } from './useChoice';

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

/** The builder's count and feedback, as they were left. */
export function usePracticeChoices(): PracticeChoices {
  const [feedback, setFeedback] = useChoice<Feedback>(
    'practiceFeedback',
    feedbackSchema,
    'immediate',
  );
  return { feedback, setFeedback, count: useCountField() };
}
