import type { Dependencies } from '../ports'
import { Refusal } from './Refusal'

export interface Limit {
  max: number
  windowMs: number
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
