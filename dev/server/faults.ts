import { SECOND } from '@voice-do-diary/core/time'
import type { FastifyInstance } from 'fastify'
import { setTimeout as sleep } from 'node:timers/promises'
import { z } from 'zod'
import { Refusal } from '../../src/backend/src/http/Refusal'

const faultSchema = z.object({
  mode: z.enum(['normal', 'delay', 'fail', 'refuse']),
  /** How long a delay lasts, or how long a refusal asks the client to wait. */
  ms: z
    .int()
    .min(0)
    .default(10 * SECOND),
  /** Only paths that start with this. */
  path: z.string().default('/'),
  /** Only requests with this token, so that tests can share one server. */
  token: z.string().optional(),
})

export type Fault = z.infer<typeof faultSchema>

const EVERYONE = 'everyone'

/** Lets `PUT /dev/fault` make the real routes slow, failing or refusing. */
export function addFaults(app: FastifyInstance) {
  const faults = new Map<string | undefined, Fault>()

  app.addHook('onRequest', async ({ url, headers }) => {
    const fault = faults.get(headers.authorization) ?? faults.get(EVERYONE)
    if (!fault || !url.startsWith(fault.path) || url.startsWith('/dev/')) return
    if (fault.mode === 'delay') await sleep(fault.ms)
    if (fault.mode === 'fail') throw new Refusal('server_error', 'Set to fail')
    if (fault.mode === 'refuse')
      throw new Refusal('rate_limited', 'Set to refuse', fault.ms)
  })

  app.get('/dev/fault', async () => faults.get(EVERYONE) ?? { mode: 'normal' })
  app.put<{ Body: Fault }>(
    '/dev/fault',
    { schema: { body: faultSchema } },
    async ({ body }) => {
      faults.set(body.token ? `Bearer ${body.token}` : EVERYONE, body)
      return body
    }
  )
}
