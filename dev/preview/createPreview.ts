import { wrap } from 'comlink'
import type { Services } from '@/ports'
import { createLog } from '@/services/log'
import { FakeBilling } from '../standIns/FakeBilling'
import { FakeNotifier } from '../standIns/FakeNotifier'
import { sqlDriverOn, type SqlHost } from '../standIns/sqlHost'
import { createDevice } from './browser/device'
import { createFiles } from './browser/files'
import { createMicrophone } from './browser/microphone'
import { createNetwork } from './browser/network'
import { browserPasskeys } from './browser/passkeys'
import { createPlayer } from './browser/player'
import { browserShare } from './browser/share'
import { createTransfer } from './browser/transfer'
import { webStore } from './browser/webStore'

import SqliteWorker from './browser/sqlite.worker?worker'
import { switches } from './switches'

/** The browser's stand-ins for a phone, and the handles that steer them. */
export async function createPreview() {
  const files = createFiles()
  const sqlHost: SqlHost = wrap<SqlHost>(new SqliteWorker())
  const flags = webStore('flags')
  const network = createNetwork()
  const microphone = await createMicrophone(files)
  const notifier = new FakeNotifier(flags)
  const billing = new FakeBilling(flags)
  const services: Services = {
    ...createDevice(),
    ...network,
    ...microphone.services,
    sql: sqlDriverOn(sqlHost),
    files,
    flags,
    secrets: webStore('secrets'),
    player: createPlayer(files),
    notifier,
    billing,
    passkeys: browserPasskeys,
    share: browserShare,
    transfer: createTransfer(network.server, files),
    log: createLog(console),
  }
  return { services, switches, microphone, notifier, billing, sqlHost }
}

export type Preview = Awaited<ReturnType<typeof createPreview>>
