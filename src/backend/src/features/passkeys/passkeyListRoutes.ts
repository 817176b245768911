import { passkeyListSchema, passkeySchema } from '@voice-do-diary/core/api'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { audited } from '../../http/logging'
import { noContent } from '../../http/noContent'
import { Refusal } from '../../http/Refusal'
import type { Dependencies } from '../../ports'

export const passkeyListRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  { stores }
) => {
  app.get(
    '/auth/passkeys',
    {
      schema: {
        summary: "List the account's passkeys",
        response: { 200: passkeyListSchema },
      },
    },
    ({ user }) => stores.passkeys.list(user.id)
  )

  app.delete(
    '/auth/passkeys/:id',
    {
      onResponse: audited('passkey_remove'),
      schema: {
        summary: 'Remove a passkey',
        params: passkeySchema.pick({ id: true }),
        response: noContent,
      },
    },
    async ({ user, params }, reply) => {
      if (!(await stores.passkeys.remove(user.id, params.id)))
        throw new Refusal('not_found', 'No such passkey')
      return reply.status(204).send()
    }
  )
}
