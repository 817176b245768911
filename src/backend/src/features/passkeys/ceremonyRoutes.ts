import {
  authMethodsSchema,
  passkeyOptionsSchema,
  passkeyPurposeSchema,
  passkeyVerifySchema,
  signInSchema,
} from '@voice-do-diary/core/api'
import { MINUTE } from '@voice-do-diary/core/time'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { limitClient } from '../../http/limits'
import { audited } from '../../http/logging'
import { noContent } from '../../http/noContent'
import type { Dependencies } from '../../ports'
import { requireUser, startSession } from '../auth'
import { ceremonies, refusePasskey } from './ceremonies'

const CHALLENGE_LIFETIME = 5 * MINUTE

export const ceremonyRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  dependencies
) => {
  const { stores, now, relyingParty } = dependencies
  const authenticate = requireUser(dependencies)

  app.get(
    '/auth/methods',
    {
      schema: {
        summary: 'Whether passkeys are set up',
        response: { 200: authMethodsSchema },
      },
    },
    async () => ({ passkeys: relyingParty !== null })
  )

  app.post(
    '/auth/passkey/options',
    {
      onRequest: limitClient(dependencies),
      schema: {
        summary:
          'Start signing in with a passkey, or, with a token, adding one',
        body: passkeyPurposeSchema,
        response: { 200: passkeyOptionsSchema },
      },
    },
    async (request) => {
      const { registrationOptions, signInOptions } = ceremonies(dependencies)
      const registering = request.body.purpose === 'register'
      if (registering) await authenticate(request)
      const options = registering
        ? await registrationOptions(request.user)
        : await signInOptions()
      const challengeId = await stores.challenges.create(
        {
          challenge: options.challenge,
          userId: registering ? request.user.id : null,
        },
        now() + CHALLENGE_LIFETIME
      )
      return { challengeId, options: { ...options } }
    }
  )

  app.post(
    '/auth/passkey/verify',
    {
      onRequest: limitClient(dependencies),
      onResponse: audited('passkey_verify'),
      schema: {
        summary: 'Finish signing in (200), or, with a token, adding one (204)',
        body: passkeyVerifySchema,
        response: { 200: signInSchema, ...noContent },
      },
    },
    async (request, reply) => {
      const { register, identify } = ceremonies(dependencies)
      const { challengeId, response } = request.body
      const { challenge, userId } =
        (await stores.challenges.take(challengeId, now())) ?? refusePasskey()
      if (userId === null) {
        request.user = await identify(challenge, response)
        return startSession(dependencies, request.user)
      }
      await authenticate(request)
      if (request.user.id !== userId) refusePasskey()
      await register(userId, challenge, response)
      return reply.status(204).send(undefined)
    }
  )
}
