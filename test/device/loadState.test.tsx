import { QueryClient, useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useLoadState } from '../../src/hooks/queries/loadState';
import { RuntimeContext } from '../../src/hooks/useRuntime';

const runtime = { presence: { whenUnreachable: () => new Promise(() => {}) } };
const pass = (ms, action = () => {}) =>
  act(() => {
    action();
    return jest.advanceTimersByTimeAsync(ms);
  });

test('an error stays until the user retries or the data comes', async () => {
  jest.useFakeTimers();
  const client = new QueryClient();
  let isDown = true;
  const queryFn = () =>
    new Promise((resolve, reject) =>
      setTimeout(() => (isDown ? reject(new Error()) : resolve([])), 100),
    );
  const { result } = renderHook(
    () => {
      const query = useQuery(
        { queryKey: ['list'], queryFn, retry: false },
        client,
      );
      return useLoadState(query, query.data !== undefined);
    },
    { wrapper: props => <RuntimeContext value={runtime} {...props} /> },
  );
  const refetchUnasked = () => void client.refetchQueries();

  await pass(200);
  await pass(50, refetchUnasked);
  expect(result.current.status).toBe('failed');
  await pass(200);
  await pass(50, () => void result.current.refresh());
  expect(result.current.status).toBe('loading');
  await pass(200);
  expect(result.current.status).toBe('failed');
  isDown = false;
  await pass(200, refetchUnasked);
  expect(result.current.status).toBe('ready');
});
