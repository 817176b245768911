import {
  CODE_LENGTH,
  emailStartSchema,
  emailVerifySchema,
  signInSchema,
} from '@voice-do-diary/core/api'
import { DAY, HOUR, MINUTE } from '@voice-do-diary/core/time'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { randomInt } from 'node:crypto'
import { keyedHash, limitClient, spend } from '../../http/limits'
import { audited, faultOf } from '../../http/logging'
import { noContent } from '../../http/noContent'
import { Refusal } from '../../http/Refusal'
import type { Dependencies, Mail } from '../../ports'
import { startSession } from './sessions'

const CODE_MINUTES = 10
const TRIES_A_CODE = 5
const SENDS = { max: 5, windowMs: HOUR }
const FAILURES = { max: 10, windowMs: DAY }

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Voice Do Diary sign-in code',
    text: `Your code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
  }
}

export const emailRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  app,
  dependencies
) => {
  const { stores, mailer, now } = dependencies
  const keyed = (text: string) => keyedHash(dependencies, text)
  app.addHook('onRequest', limitClient(dependencies))

  app.post(
    '/auth/email/start',
    {
      onResponse: audited('code_send'),
      schema: {
        summary: 'Send a sign-in code',
        body: emailStartSchema,
        response: noContent,
      },
    },
    async ({ body: { email }, log }, reply) => {
      await spend(dependencies, `sends:${keyed(email)}`, SENDS)
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
        CODE_LENGTH,
        '0'
      )
      await stores.codes.replace(keyed(email), {
        hash: keyed(`${code} ${email}`),
        expiresAt: now() + CODE_MINUTES * MINUTE,
        tries: TRIES_A_CODE,
      })
      await mailer.send(codeMail(email, code)).catch((error: unknown) => {
        log.error(faultOf(error), 'mail failed')
        throw new Refusal('mail_failed', 'The e-mail could not be sent')
      })
      return reply.status(204).send()
    }
  )

  app.post(
    '/auth/email/verify',
    {
      onResponse: audited('code_verify'),
      schema: {
        summary: 'Sign in with a code',
        body: emailVerifySchema,
        response: { 200: signInSchema },
      },
    },
    async (request) => {
      const { email, code } = request.body
      // Counted first and refunded on success, so parallel guesses cannot slip past.
      const failures = `failures:${keyed(email)}`
      await spend(dependencies, failures, FAILURES)
      if (
        !(await stores.codes.redeem(
          keyed(email),
          keyed(`${code} ${email}`),
          now()
        ))
      ) {
        throw new Refusal('code_invalid', 'Code invalid')
      }
      await stores.counters.refund(failures)
      request.user = await stores.users.findOrCreate(email, now())
      return startSession(dependencies, request.user)
    }
  )
}
