import { sortReplySchema, sortRequestSchema } from '@voice-do-diary/core/api'
import { hasPremium, LIMITS } from '@voice-do-diary/core/model'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { Refusal } from '../../http/Refusal'
import type { Dependencies } from '../../ports'
import { smartSort } from './smartSort'

/** JSON may write one emoji as two six-byte escapes. */
const BODY_LIMIT = LIMITS.body * 12 + 1024

export const sortRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  dependencies
) => {
  app.post(
    '/sort',
    {
      bodyLimit: BODY_LIMIT,
      schema: { body: sortRequestSchema, response: { 200: sortReplySchema } },
      onRequest: async ({ user }) => {
        if (!hasPremium(user, dependencies.now()))
          throw new Refusal('premium_required', 'Smart sorting needs Premium')
      },
    },
    async ({ body }) => {
      const { kind, title, deadline, items } = smartSort({
        text: body.transcript,
        now: body.now ? Date.parse(body.now) : dependencies.now(),
        timeZone: body.timeZone ?? 'UTC',
        as: 'auto',
      })
      return { kind, title, deadline: deadline ?? undefined, items }
    }
  )
}
