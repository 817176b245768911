import { normalizeIP } from '@fastify/rate-limit'
import { HOUR } from '@voice-do-diary/core/time'
import type { FastifyRequest } from 'fastify'
import { createHmac } from 'node:crypto'
import type { Dependencies } from '../ports'
import { Refusal } from './Refusal'

export interface Limit {
  max: number
  windowMs: number
}

/** Lets addresses and codes be matched without being stored. */
export function keyedHash({ secret }: Dependencies, text: string): string {
  return createHmac('sha256', secret).update(text).digest('hex')
}

export async function spend(
  { stores, now }: Dependencies,
  key: string,
  { max, windowMs }: Limit
): Promise<void> {
  const { count, resetAt } = await stores.counters.add(key, windowMs, now())
  if (count > max)
    throw new Refusal('rate_limited', 'Too many tries', resetAt - now())
}

/** One allowance for all of a client's sign-in requests. An IPv6 /64 is one client. */
export function limitClient(dependencies: Dependencies) {
  const max = dependencies.allowances.signInRequestsAnHour
  return async ({ ip }: FastifyRequest) => {
    const client = keyedHash(dependencies, normalizeIP(ip))
    await spend(dependencies, `client:${client}`, { max, windowMs: HOUR })
  }
}
