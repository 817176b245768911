import { createTransport } from 'nodemailer'
import type { Mailer } from '../ports'

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(url)
  return {
    async send({ to, ...mail }) {
      // As an object, the address is never parsed as a list of recipients.
      await transport.sendMail({ ...mail, from, to: { name: '', address: to } })
    },
  }
}
