import type { SignIn } from '@voice-do-diary/core/api'
import type { User } from '@voice-do-diary/core/model'
import { DAY } from '@voice-do-diary/core/time'
import type { FastifyRequest } from 'fastify'
import { hash, randomBytes } from 'node:crypto'
import { Refusal } from '../../http/Refusal'
import type { Dependencies } from '../../ports'

declare module 'fastify' {
  interface FastifyRequest {
    user: User
  }
}

const SESSION_LIFETIME = 365 * DAY

export async function startSession(
  { stores, now }: Dependencies,
  user: User
): Promise<SignIn> {
  const token = randomBytes(32).toString('base64url')
  await stores.sessions.create(
    hash('sha256', token),
    user.id,
    now() + SESSION_LIFETIME
  )
  return { token, user }
}

export function presentedTokenHash(request: FastifyRequest): string {
  return hash(
    'sha256',
    request.headers.authorization?.replace(/^Bearer /i, '') ?? ''
  )
}

export function refuseDeletedAccount(): never {
  throw new Refusal('account_deleted', 'This account was deleted')
}

export function requireUser({ stores, now }: Dependencies) {
  return async (request: FastifyRequest) => {
    const user = await stores.sessions.findUser(
      presentedTokenHash(request),
      now()
    )
    if (!user) throw new Refusal('signed_out', 'Sign in again')
    if (user === 'deleted') refuseDeletedAccount()
    request.user = user
  }
}
