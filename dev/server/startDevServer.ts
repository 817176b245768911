import { buildApp } from '../../src/backend/src/app/buildApp'
import { createSmtpMailer } from '../../src/backend/src/services/smtpMailer'
import { devRoutes } from './devRoutes'
import { devSettings } from './devSettings'
import { addFaults } from './faults'
import { startMailbox } from './mailbox'
import { openStorage, type StorageChoice } from './storage'

interface Options {
  storage: StorageChoice
  /** The origin that passkeys are made for. */
  previewUrl: string
  port?: number
}

/** The real server on loopback, with a local mailbox and the test logins. */
export async function startDevServer({ storage, previewUrl, port }: Options) {
  const { stores, media, close } = await openStorage(storage)
  const mailbox = await startMailbox()
  const dependencies = {
    ...devSettings(previewUrl),
    stores,
    media,
    mailer: createSmtpMailer(mailbox.url, 'Voice Do Diary <hello@localhost>'),
  }
  const app = buildApp(dependencies, { level: 'error' })
  addFaults(app)
  app.register(devRoutes, { dependencies, mails: mailbox.mails })
  return {
    url: await app.listen({ host: '127.0.0.1', port: port ?? 0 }),
    async close() {
      app.server.closeAllConnections()
      await app.close()
      await Promise.all([mailbox.close(), close()])
    },
  }
}
