import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { audited } from '../../http/logging'
import { noContent } from '../../http/noContent'
import type { Dependencies } from '../../ports'
import { presentedTokenHash } from './sessions'

export const sessionRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  { stores }
) => {
  app.delete(
    '/auth/session',
    {
      onResponse: audited('sign_out'),
      schema: { summary: 'Revoke this token', response: noContent },
    },
    async (request, reply) => {
      await stores.sessions.revoke(presentedTokenHash(request))
      return reply.status(204).send()
    }
  )
}
