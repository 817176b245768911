import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { faultOf } from '../http/logging'
import type { Dependencies } from '../ports'

const health = z.object({ ok: z.boolean() })

export const healthRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  { stores, media }
) => {
  app.get(
    '/health/live',
    {
      logLevel: 'warn',
      schema: { summary: 'The process answers', response: { 200: health } },
    },
    async () => ({ ok: true })
  )

  app.get(
    '/health/ready',
    {
      logLevel: 'warn',
      schema: {
        summary: 'The database and the media folder can be used',
        response: { 200: health, 503: health },
      },
    },
    async ({ log }, reply) => {
      try {
        await Promise.all([stores.check(), media.check()])
        return { ok: true }
      } catch (error) {
        log.warn(faultOf(error), 'not ready')
        return reply.status(503).send({ ok: false })
      }
    }
  )
}
