import { buildApp } from '../../src/backend/src/app/buildApp'
import { connectPostgres } from '../../src/backend/src/services/postgres'
import { createSmtpMailer } from '../../src/backend/src/services/smtpMailer'
import { devRoutes } from './devRoutes'
import { startMailbox } from './mailbox'

/** The real server on loopback, with a local mailbox and the test logins. */
export async function startDevServer({
  databaseUrl,
  port = 0,
}: {
  databaseUrl: string
  port?: number
}) {
  const postgres = await connectPostgres(databaseUrl)
  const mailbox = await startMailbox()
  const dependencies = {
    stores: postgres.stores,
    mailer: createSmtpMailer(mailbox.url, 'Voice Do Diary <hello@localhost>'),
    now: () => Date.now(),
    secret: 'for development only',
  }
  const app = buildApp(dependencies, { level: 'error' })
  app.register(devRoutes, { dependencies, mails: mailbox.mails })
  return {
    url: await app.listen({ host: '127.0.0.1', port }),
    async close() {
      await app.close()
      await Promise.all([mailbox.close(), postgres.close()])
    },
  }
}
