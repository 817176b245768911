import type { FastifyBaseLogger } from 'fastify'
import { faultOf } from '../../http/logging'
import type { Dependencies } from '../../ports'

/** Carries out a queued removal. One that fails stays queued for upkeep. */
export async function removeQueuedFile(
  { media, stores }: Dependencies,
  name: string,
  log: FastifyBaseLogger
): Promise<void> {
  try {
    await media.remove(name)
    await stores.removals.done(name)
  } catch (error) {
    log.error(faultOf(error), 'file removal failed')
  }
}
