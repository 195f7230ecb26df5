import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Refusal, type RefusalCode } from '../../core/refusal';
import { useRequest, type RequestState } from './useRequest';

/** Sends a valid form. A refusal that `fieldAtFault` names becomes that field's error, with its code as the type. */
export function useSubmission<Values extends FieldValues>(
  { handleSubmit, setError, subscribe }: UseFormReturn<Values>,
  send: (values: Values) => Promise<void>,
  fieldAtFault: Partial<Record<RefusalCode, FieldPath<Values>>> = {},
): RequestState & { submit(): void } {
  const { run, ...request } = useRequest();
  const { clearFailure } = request;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: clearFailure }),
    [subscribe, clearFailure],
  );

  function blameField(error: unknown): void {
    const field = error instanceof Refusal && fieldAtFault[error.code];
    if (!field) throw error;
    setError(field, { type: error.code }, { shouldFocus: true });
  }

  const sendIfValid = handleSubmit(values => {
    void run(() => send(values).catch(blameField));
  });
  return { ...request, submit: () => void sendIfValid() };
}
