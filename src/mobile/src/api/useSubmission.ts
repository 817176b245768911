import {
  useMutation,
  type UseMutationOptions,
  useQueryClient,
} from '@tanstack/react-query'
import { useId } from 'react'

/**
 * A mutation that ignores a second tap while the first is under way. Disabling
 * the button is not enough: a quick double tap comes before it is redrawn.
 */
export function useSubmission<Result, Input = void>(
  options: UseMutationOptions<Result, Error, Input>
) {
  const client = useQueryClient()
  const mutationKey = [useId()]
  const mutation = useMutation({ ...options, mutationKey })
  const mutate: typeof mutation.mutate = (...input) => {
    if (client.isMutating({ mutationKey }) === 0) mutation.mutate(...input)
  }
  return { ...mutation, mutate }
}
