import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';

/** `mutate` is ignored while an earlier call runs. `isPending` renders too late to stop a double tap. */
export function useExclusiveMutation<Data, Variables>(
  options: Omit<UseMutationOptions<Data, Error, Variables>, 'onSettled'>,
) {
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled() {
      isRunningRef.current = false;
    },
  });
  const mutate: typeof mutation.mutate = (...parameters) => {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutation.mutate(...parameters);
    }
  };
  return { ...mutation, mutate };
}
