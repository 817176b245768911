import { SECOND } from '@voice-do-diary/core/time'
import { once } from 'node:events'
import { buildApp } from './app/buildApp'
import { readConfig, serverConfigSchema, settingsFrom } from './app/config'
import { runProgram } from './app/runProgram'
import { openMediaFolder } from './services/mediaFolder'
import { noReceipts } from './services/noReceipts'
import { connectPostgres } from './services/postgres'
import { createSmtpMailer } from './services/smtpMailer'

const SHUTDOWN_GRACE = 20 * SECOND

await runProgram(async () => {
  const config = readConfig(serverConfigSchema, process.env)
  const postgres = await connectPostgres(config.DATABASE_URL)
  const app = buildApp(
    {
      ...settingsFrom(config),
      stores: postgres.stores,
      mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      media: await openMediaFolder(config.MEDIA_FOLDER),
      receipts: noReceipts,
      now: Date.now,
    },
    { level: config.LOG_LEVEL }
  )
  const stop = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')])
  await app.listen({ host: config.HOST, port: config.PORT })

  await stop
  app.log.info('shutting down')
  setInterval(() => app.server.closeIdleConnections(), SECOND / 4).unref()
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE).unref()
  await app.close()
  await postgres.close()
})
