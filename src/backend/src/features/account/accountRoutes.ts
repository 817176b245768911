import { receiptSchema } from '@voice-do-diary/core/api'
import { hasPremium, userSchema } from '@voice-do-diary/core/model'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { audited } from '../../http/logging'
import { noContent } from '../../http/noContent'
import { Refusal } from '../../http/Refusal'
import type { Dependencies } from '../../ports'
import { removeQueuedFile } from '../media'

export const accountRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  dependencies
) => {
  const { stores, receipts, now } = dependencies

  app.get(
    '/account',
    {
      schema: { summary: 'The signed-in user', response: { 200: userSchema } },
    },
    async ({ user }) => user
  )

  app.post(
    '/account/receipt',
    {
      bodyLimit: 256 * 1024,
      onResponse: audited('receipt_submit'),
      schema: {
        summary: "Claim premium with a store's receipt",
        body: receiptSchema,
        response: { 200: userSchema },
      },
    },
    async ({ user, body }) => {
      const purchase = await receipts.verify(body.receipt, user.id)
      if (!purchase)
        throw new Refusal('receipt_invalid', 'The receipt was not accepted')
      // Restoring an old purchase must not shorten a longer grant.
      if (hasPremium(user, purchase.expiresAt ?? Infinity)) return user
      return stores.users.setPremium(user.id, {
        isPremium: true,
        premiumExpiresAt: purchase.expiresAt,
      })
    }
  )

  app.delete(
    '/account',
    {
      onResponse: audited('account_delete'),
      schema: {
        summary: 'Erase the account, its rows and its audio',
        response: noContent,
      },
    },
    async ({ user, log }, reply) => {
      await stores.accounts.lock(user.id, (account) => account.erase(now()))
      await removeQueuedFile(dependencies, user.id, log)
      return reply.status(204).send()
    }
  )
}
