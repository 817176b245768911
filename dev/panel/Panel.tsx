import { clsx } from 'clsx'
import { useEffect, useState } from 'react'
import type { Preview } from '../preview/createPreview'
import { BillingSection } from './BillingSection'
import { LoginSection } from './LoginSection'
import { MailboxSection } from './MailboxSection'
import { NotificationSection } from './NotificationSection'
import { PhoneSection } from './PhoneSection'
import { ServerSection } from './ServerSection'
import { VoiceSection } from './VoiceSection'
import './panel.css'

export function Panel({ preview }: { preview: Preview }) {
  const [unfolded, setUnfolded] = useState(false)
  useEffect(() => {
    const unfold = () => setUnfolded(true)
    addEventListener('open-panel', unfold)
    return () => removeEventListener('open-panel', unfold)
  }, [])

  return (
    <>
      <button
        className="handle"
        aria-label="Development panel"
        aria-expanded={unfolded}
        onClick={() => setUnfolded(!unfolded)}
      />
      <div className={clsx('drawer', { unfolded })}>
        <header>
          <h2>Development</h2>
          <button className="fold" onClick={() => setUnfolded(false)}>
            Return to the app
          </button>
        </header>
        <LoginSection />
        <MailboxSection />
        <VoiceSection preview={preview} />
        <PhoneSection />
        <NotificationSection preview={preview} />
        <BillingSection preview={preview} />
        <ServerSection />
      </div>
    </>
  )
}
