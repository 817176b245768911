import { SECOND } from '@voice-do-diary/core/time'
import { createTransport } from 'nodemailer'
import type { Mailer } from '../ports'

// Nodemailer would wait minutes, long after the app has given up on its request.
const TIMEOUTS = {
  dnsTimeout: 5 * SECOND,
  connectionTimeout: 5 * SECOND,
  greetingTimeout: 5 * SECOND,
  socketTimeout: 10 * SECOND,
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const address = new URL(url)
  for (const [name, ms] of Object.entries(TIMEOUTS))
    if (!address.searchParams.has(name)) address.searchParams.set(name, `${ms}`)
  const transport = createTransport(address.href)
  return {
    async send({ to, ...mail }) {
      // As an object, the address is never parsed as a list of recipients.
      await transport.sendMail({ ...mail, from, to: { name: '', address: to } })
    },
  }
}
