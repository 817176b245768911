import { useMutation } from '@tanstack/react-query'
import { signInSchema } from '@voice-do-diary/core/api'
import { createApi } from '@/api'
import { useServices } from '@/ports'
import { useSignInStore } from './signInStore'

export function useSendCode() {
  const { server } = useServices()
  return useMutation({
    mutationFn: (email: string) =>
      createApi(server).request('POST', '/auth/email/start', {
        body: { email },
      }),
  })
}

export function useVerifyCode(email: string) {
  const { server } = useServices()
  const signIns = useSignInStore()
  return useMutation({
    mutationFn: (code: string) =>
      createApi(server)
        .request('POST', '/auth/email/verify', {
          body: { email, code },
          reply: signInSchema,
        })
        .then(signIns.accept),
  })
}
