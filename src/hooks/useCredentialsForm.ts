import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, type RefObject } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';
import type { Credentials } from '../../core/records/account';

/** Lasts as long as the signed-out screens, and keeps the password out of their routes. */
export const TypedCredentialsContext =
  createContext<RefObject<Credentials> | null>(null);

/** A form that takes up whatever was typed on the signed-out screen before it. */
export function useCredentialsForm(
  schema: ZodType<Credentials, Credentials>,
): UseFormReturn<Credentials> {
  const typed = use(TypedCredentialsContext);
  if (!typed) throw new Error('useCredentialsForm was called while signed in');
  const form = useForm<Credentials>({
    resolver: zodResolver(schema),
    defaultValues: typed.current,
  });
  const { reset, subscribe } = form;

  useFocusEffect(
    useCallback(() => {
      reset(typed.current);
      return subscribe({
        formState: { values: true },
        callback({ values }) {
          typed.current = values;
        },
      });
    }, [reset, subscribe, typed]),
  );
  return form;
}
