import {
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushSchema,
  SYNC_BATCH,
} from '@voice-do-diary/core/api'
import { readChange } from '@voice-do-diary/core/sync'
import type { FastifyReply } from 'fastify'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Dependencies } from '../../ports'
import { refuseDeletedAccount } from '../auth'
import { acceptPush } from './acceptPush'

export const syncRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  { stores: { accounts }, allowances, now }
) => {
  app.post(
    '/sync/push',
    {
      // A batch ends with the row that reaches the cap, so it may run over.
      bodyLimit: 2 * SYNC_BATCH.bytes,
      schema: {
        summary: 'Merge changed rows into the account',
        body: pushSchema,
        response: { 200: pushReplySchema },
      },
    },
    async ({ user, body }) => {
      const changes = body.changes.map(readChange)
      const reply = await accounts.lock(user.id, (account) =>
        acceptPush(account, changes, allowances.textBytes, now())
      )
      return reply ?? refuseDeletedAccount()
    }
  )

  app.get(
    '/sync/pull',
    {
      schema: {
        summary: 'Fetch a page of the rows written after `since`',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async ({ user, query: { since } }, reply) => {
      const { epoch, latest, rows } =
        (await accounts.page(user.id, since, SYNC_BATCH)) ??
        refuseDeletedAccount()
      // A `since` above the counter says nothing of what the client has.
      const cursor = rows.at(-1)?.seq ?? (since > latest ? 0 : latest)
      const changes = rows.map(({ json }) => json).join()
      return (reply as FastifyReply)
        .type('application/json')
        .send(
          `{"epoch":"${epoch}","latest":${latest},"cursor":${cursor},"changes":[${changes}]}`
        )
    }
  )
}
