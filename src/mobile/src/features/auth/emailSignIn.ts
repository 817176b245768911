import { signInSchema } from '@voice-do-diary/core/api'
import { createApi, useSubmission } from '@/api'
import { useServices } from '@/ports'
import { accountFlag } from './accountStorage'
import { useSignInStore } from './signInStore'

export function useSendCode() {
  const { server } = useServices()
  return useSubmission({
    mutationFn: (email: string) =>
      createApi(server).request('POST', '/auth/email/start', {
        body: { email },
      }),
  })
}

export function useVerifyCode(email: string) {
  const { server, flags } = useServices()
  const signIns = useSignInStore()
  return useSubmission({
    async mutationFn(code: string) {
      const signIn = await createApi(server).request(
        'POST',
        '/auth/email/verify',
        {
          body: { email, code },
          reply: signInSchema,
        }
      )
      const offer = accountFlag('passkeyOffer', signIn.user.id)
      if (!(await flags.get(offer))) await flags.set(offer, 'due')
      await signIns.accept(signIn)
    },
  })
}
