import { Refusal } from '../../../core/refusal';

/** `done`, or the code of the refusal. */
export function outcome(call: Promise<unknown>) {
  return call.then(
    () => 'done',
    error => (error instanceof Refusal ? error.code : Promise.reject(error)),
  );
}

export async function repeatedly<Result>(
  times: number,
  call: () => Promise<Result>,
) {
  const results: Result[] = [];
  while (results.length < times) results.push(await call());
  return results;
}
