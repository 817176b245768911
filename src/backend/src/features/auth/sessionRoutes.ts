import { userSchema } from '@voice-do-diary/core/model'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Dependencies } from '../../ports'
import { presentedTokenHash } from './sessions'

export const sessionRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  { stores }
) => {
  app.get(
    '/account',
    { schema: { response: { 200: userSchema } } },
    async (request) => request.user
  )

  app.delete('/auth/session', async (request, reply) => {
    await stores.sessions.revoke(presentedTokenHash(request))
    return reply.status(204).send()
  })
}
