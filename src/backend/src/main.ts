import { buildApp } from './app/buildApp'
import { readConfig } from './app/config'
import { connectPostgres } from './services/postgres'
import { createSmtpMailer } from './services/smtpMailer'

try {
  const config = readConfig(process.env)
  const postgres = await connectPostgres(config.DATABASE_URL)
  const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM)
  const app = buildApp(
    {
      stores: postgres.stores,
      mailer,
      now: Date.now,
      secret: config.SECRET_KEY,
    },
    true
  )
  await app.listen({ host: config.HOST, port: config.PORT })
} catch (error) {
  console.error((error as Error).message)
  process.exit(1)
}
