import { once } from 'node:events'
import { createServer } from 'node:net'
import { expect, onTestFinished, test } from 'vitest'
import { createSmtpMailer } from './smtpMailer'

// Nodemailer's own wait for a greeting is 30 seconds.
test(
  'gives up on a mail server that says nothing',
  { timeout: 25_000 },
  async () => {
    const silent = createServer().listen(0, '127.0.0.1')
    onTestFinished(() => void silent.close())
    await once(silent, 'listening')
    const mailer = createSmtpMailer(
      `smtp://127.0.0.1:${silent.address().port}`,
      'hello@localhost'
    )
    await expect(
      mailer.send({ to: 'ana@example.com', subject: 'Code', text: '' })
    ).rejects.toMatchObject({ code: 'ETIMEDOUT' })
  }
)
