import { QueryClient } from '@tanstack/react-query'

export function createQueryClient(): QueryClient {
  // Offline, a request should fail and say so, not wait unseen.
  const options = { networkMode: 'always', retry: false } as const
  return new QueryClient({
    defaultOptions: { queries: options, mutations: options },
  })
}
