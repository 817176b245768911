import { SECOND } from '@voice-do-diary/core/time'
import { Mutex } from 'async-mutex'
import type BackgroundActions from 'react-native-background-actions'
import type { Background, Log } from '@/ports'
import { NOTIFICATION_ICON } from '../device/notifier'

/** Android may refuse the service without saying so. */
const START_WAIT_MS = 10 * SECOND

/** The work never waits for the system's leave, and runs without it if refused. */
export function createBackground(
  service: typeof BackgroundActions,
  log: Log
): Background {
  const turns = new Mutex()
  let working = 0

  const inTurn = (step: () => Promise<void>) =>
    void turns
      .runExclusive(step)
      .catch((error: unknown) => log.failure('stay alive', error))

  // Android kills an app that stops its service before it has started, so this waits for the task.
  const start = (notice: string) =>
    new Promise<void>((started, refused) => {
      setTimeout(started, START_WAIT_MS)
      const untilStopped = () => new Promise<void>(() => started())
      service
        .start(untilStopped, {
          taskName: 'transfer',
          taskTitle: notice,
          taskDesc: '',
          taskIcon: { name: NOTIFICATION_ICON, type: 'drawable' },
          foregroundServiceType: ['dataSync'],
        })
        .catch(refused)
    })

  return {
    async run(notice, work) {
      if (++working === 1) inTurn(() => start(notice))
      try {
        await work()
      } finally {
        if (--working === 0) inTurn(() => service.stop())
      }
    },
  }
}
