import { type StoreApi, useStore } from 'zustand'
import type { Preview } from '../preview/createPreview'
import type { NotifierState } from '../standIns/FakeNotifier'
import { Choice, Section } from './controls'
import { NotificationPopup } from './NotificationPopup'
import './notifications.css'

const LISTED = 4

const timeOf = (moment: number) =>
  new Date(moment).toLocaleString(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
  })

export function NotificationSection({ preview }: { preview: Preview }) {
  const { notifier, services } = preview
  const { permission, answer, punctual, scheduled, shown } = useStore(
    notifier.state
  )

  // These stand for system settings, which a phone's user leaves the app to change.
  function changeSetting(setting: Partial<NotifierState>) {
    const foreground = services.foreground as StoreApi<boolean>
    foreground.setState(false)
    notifier.state.setState(setting)
    foreground.setState(true)
  }

  function launchFrom(id: string) {
    notifier.tapWhileClosed(id)
    location.reload()
  }

  const toCome = scheduled.map(({ id, title, fireAt }) => (
    <div key={id} className="item">
      <span>
        {title}
        <small>{timeOf(fireAt)}</small>
      </span>
      <button onClick={() => notifier.fire(id)}>Fire now</button>
    </div>
  ))

  return (
    <Section title="Notifications">
      <Choice
        label="Permission"
        options={{
          Unasked: 'undetermined',
          Granted: 'granted',
          Blocked: 'denied',
        }}
        value={permission}
        onChange={(permission) => changeSetting({ permission })}
      />
      {permission === 'undetermined' && (
        <Choice
          label="When asked"
          options={{ Grant: 'granted', Block: 'denied' }}
          value={answer}
          onChange={(answer) => notifier.state.setState({ answer })}
        />
      )}
      <Choice
        label="Android alarms"
        options={{ Exact: true, Inexact: false }}
        value={punctual}
        onChange={(punctual) => changeSetting({ punctual })}
      />
      {shown.toReversed().map(({ id, title, body }) => (
        <div key={id} className="item">
          <span>
            {title}
            <small>{body}</small>
          </span>
          <span className="pills">
            <button onClick={() => notifier.tap(id)}>Tap</button>
            <button onClick={() => launchFrom(id)}>Cold start</button>
          </span>
        </div>
      ))}
      {toCome.length === 0 && <small>Nothing is scheduled.</small>}
      {toCome.slice(0, LISTED)}
      {toCome.length > LISTED && (
        <details className="later">
          <summary>{toCome.length - LISTED} more</summary>
          {toCome.slice(LISTED)}
        </details>
      )}
      <NotificationPopup notifier={notifier} />
    </Section>
  )
}
