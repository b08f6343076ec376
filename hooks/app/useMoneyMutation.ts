import {
  useIsMutating,
  useMutation,
  type UseMutationOptions,
  useQueryClient,
} from '@tanstack/react-query';

import { usePreventBack } from '@/hooks/shared/usePreventBack';
import { hasErrorCode } from '@/lib/api/errors';

import { useUserRuntime } from './useUserRuntime';

const MONEY_MUTATION_KEY = ['money'];

type MoneyMutationOptions<Result, Variables> = Omit<
  UseMutationOptions<Result, Error, Variables>,
  'mutationFn' | 'mutationKey' | 'retry'
> & { mutationFn: (variables: Variables, idempotencyKey: string) => Promise<Result> };

/**
 * `useMutation` for a route that requires an Idempotency-Key. Besides the server's refusals, it
 * fails with CONNECTION_REQUIRED (nothing was sent), PAYMENT_UNCONFIRMED (sent, no answer) or
 * PREVIOUS_REQUEST_SUCCEEDED (an unconfirmed request went through, so this one was not sent).
 */
export function useMoneyMutation<Result, Variables = void>({
  mutationFn,
  ...options
}: MoneyMutationOptions<Result, Variables>) {
  const { sendMoneyRequest } = useUserRuntime();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    ...options,
    mutationKey: MONEY_MUTATION_KEY,
    mutationFn: (variables: Variables) =>
      sendMoneyRequest((key) => mutationFn(variables, key)).catch((error: unknown) => {
        if (hasErrorCode(error, 'PREVIOUS_REQUEST_SUCCEEDED')) void queryClient.invalidateQueries();
        throw error;
      }),
  });

  // A second tap can arrive before `isPending` has disabled the button.
  const mutate: typeof mutation.mutate = (...parameters) => {
    if (!queryClient.isMutating({ mutationKey: MONEY_MUTATION_KEY }))
      mutation.mutate(...parameters);
  };
  return { ...mutation, mutate };
}

/** Keeps the screen open while a money request runs, so that its result is not missed. */
export function usePreventBackWhilePaying(): void {
  usePreventBack(useIsMutating({ mutationKey: MONEY_MUTATION_KEY }) > 0);
}
