import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useExclusiveMutation } from '../useExclusiveMutation';

test('a call is ignored while another runs, and accepted after that has failed', async () => {
  const client = new QueryClient();
  const mutationFn = jest.fn().mockRejectedValue(new Error('Refused'));
  const { result } = renderHook(() => useExclusiveMutation({ mutationFn }), {
    wrapper: props => <QueryClientProvider client={client} {...props} />,
  });
  act(() => [1, 2].forEach(value => result.current.mutate(value)));
  await act(() => jest.advanceTimersByTimeAsync(10));
  act(() => result.current.mutate(3));
  await act(() => jest.advanceTimersByTimeAsync(10));
  expect(mutationFn.mock.calls.map(([value]) => value)).toEqual([1, 3]);
});
