import { MINUTE } from '@voice-do-diary/core/time'
import type { FastifyBaseLogger, FastifyInstance } from 'fastify'
import { removeQueuedFile } from '../features/media'
import { tidyAccount } from '../features/sync'
import { faultOf } from '../http/logging'
import type { Dependencies } from '../ports'

/** Safe to run on every instance at once. Never rejects. */
export async function runUpkeep(
  dependencies: Dependencies,
  log: FastifyBaseLogger
): Promise<void> {
  const { stores, now } = dependencies
  const complain = (error: unknown) =>
    log.error(faultOf(error), 'upkeep failed')
  try {
    for (const userId of await stores.accounts.withWorkDue(now()))
      await tidyAccount(stores, userId, now()).catch(complain)
    for (const name of await stores.removals.due(now()))
      await removeQueuedFile(dependencies, name, log)
    await stores.dropExpired(now())
  } catch (error) {
    complain(error)
  }
}

/** Runs upkeep as the server starts listening, then every minute until it closes. */
export function scheduleUpkeep(
  app: FastifyInstance,
  dependencies: Dependencies
) {
  let timer: ReturnType<typeof setInterval> | undefined
  let running: Promise<void> | undefined
  function run() {
    running ??= runUpkeep(dependencies, app.log).finally(() => {
      running = undefined
    })
  }
  app.addHook('onListen', async () => {
    timer = setInterval(run, MINUTE)
    run()
  })
  app.addHook('onClose', async () => {
    clearInterval(timer)
    await running
  })
}
