import { useEffect, useState } from 'react'
import type { ReceivedMail } from '../server/mailbox'
import { Section } from './controls'

const POLL_MS = 1000
const SHOWN = 2

export function MailboxSection() {
  const [mails, setMails] = useState<ReceivedMail[] | null>([])
  useEffect(() => {
    const timer = setInterval(() => {
      if (
        !navigator.onLine ||
        !document.querySelector('.drawer')?.checkVisibility()
      )
        return
      fetch('/api/dev/mailbox')
        .then((response) => response.json())
        .then(setMails, () => setMails(null))
    }, POLL_MS)
    return () => clearInterval(timer)
  }, [])

  return (
    <Section title="Mailbox">
      {!mails && <small>The server is not answering.</small>}
      {mails?.length === 0 && (
        <small>Sign in with any address. Its code arrives here.</small>
      )}
      {mails?.slice(0, SHOWN).map(({ to, text, receivedAt }) => (
        <div key={receivedAt} className="item">
          <span>
            {to}
            <small>{new Date(receivedAt).toLocaleTimeString()}</small>
          </span>
          <code>{/\d{6}/.exec(text)}</code>
        </div>
      ))}
    </Section>
  )
}
