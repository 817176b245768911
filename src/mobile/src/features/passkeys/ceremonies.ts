import { passkeyOptionsSchema, signInSchema } from '@voice-do-diary/core/api'
import { type Api, createApi } from '@/api'
import type { Session, SignInStore } from '@/features/auth'
import type { Passkeys, Services } from '@/ports'

/** Has the system answer a challenge. Null if the user closes its prompt. */
async function answerChallenge(
  api: Api,
  passkeys: Passkeys,
  purpose: 'register' | 'signIn'
) {
  const { challengeId, options } = await api.request(
    'POST',
    '/auth/passkey/options',
    {
      body: { purpose },
      reply: passkeyOptionsSchema,
    }
  )
  const response = await (purpose === 'register'
    ? passkeys.create(options)
    : passkeys.get(options))
  return response === 'cancelled' ? null : { challengeId, response }
}

/** Resolves to whether one was added. */
export async function addPasskey({ api, services }: Session): Promise<boolean> {
  const body = await answerChallenge(api, services.passkeys, 'register')
  if (body) await api.request('POST', '/auth/passkey/verify', { body })
  return !!body
}

export async function signInWithPasskey(
  { server, passkeys }: Services,
  signIns: SignInStore
): Promise<void> {
  const api = createApi(server)
  const body = await answerChallenge(api, passkeys, 'signIn')
  if (!body) return
  await signIns.accept(
    await api.request('POST', '/auth/passkey/verify', {
      body,
      reply: signInSchema,
    })
  )
}
