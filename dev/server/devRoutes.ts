import { DAY } from '@voice-do-diary/core/time'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { startSession } from '../../src/backend/src/features/auth'
import { removeQueuedFile } from '../../src/backend/src/features/media'
import { tidyAccount, UNDO_GRACE } from '../../src/backend/src/features/sync'
import type { Dependencies } from '../../src/backend/src/ports'
import type { ReceivedMail } from './mailbox'

const loginSchema = z.object({ email: z.email(), premium: z.boolean() })

export const devRoutes: FastifyPluginAsyncZod<{
  dependencies: Dependencies
  mails: ReceivedMail[]
}> = async (app, { dependencies, mails }) => {
  const { stores, now } = dependencies

  app.get('/dev/mailbox', async () => mails)

  // Finishes an account's deletes now, as upkeep would once Undo is past.
  app.post(
    '/dev/finish-deletes',
    { schema: { body: loginSchema.pick({ email: true }) } },
    async ({ body, log }, reply) => {
      const user = await stores.users.findByEmail(body.email)
      const later = now() + UNDO_GRACE
      if (user) await tidyAccount(stores, user.id, later)
      for (const name of await stores.removals.due(later))
        await removeQueuedFile(dependencies, name, log)
      return reply.status(204).send()
    }
  )

  app.post(
    '/dev/login',
    { schema: { body: loginSchema } },
    async ({ body }) => {
      const user = await stores.users.findOrCreate(body.email, now())
      const premium = { isPremium: true, premiumExpiresAt: now() + 365 * DAY }
      return startSession(
        dependencies,
        body.premium ? await stores.users.setPremium(user.id, premium) : user
      )
    }
  )
}
