import { MINUTE } from '@voice-do-diary/core/time'
import { createStore } from 'zustand'
import type {
  KeyValueStore,
  NotificationText,
  Notifier,
  PermissionState,
} from '@/ports'

export interface FakeNotification extends NotificationText {
  id: string
  fireAt: number
}

interface Call {
  method: 'schedule' | 'cancel' | 'cancelAll' | 'requestPermission'
  id?: string
  fireAt?: number
}

export interface NotifierState {
  permission: PermissionState
  /** What the user will say to the permission prompt. */
  answer: 'granted' | 'denied'
  punctual: boolean
  /** Soonest first. */
  scheduled: FakeNotification[]
  /** Fired, and not yet tapped or cleared. Newest last. */
  shown: FakeNotification[]
  /** The one of those that is still over the top of the screen. */
  popup: string | null
  /** A tap that no running app has heard. */
  unheardTap: string | null
  calls: Call[]
}

const STORAGE_KEY = 'notifier'
const CALLS_KEPT = 200

const without = (id: string, list: FakeNotification[]) =>
  list.filter((one) => one.id !== id)

/** A phone's scheduler: it outlives the app, and fires whether or not it runs. */
export class FakeNotifier implements Notifier {
  readonly state = createStore<NotifierState>(() => ({
    permission: 'undetermined',
    answer: 'granted',
    punctual: true,
    scheduled: [],
    shown: [],
    popup: null,
    unheardTap: null,
    calls: [],
  }))
  private readonly listeners = new Set<(id: string) => void>()
  private readonly restored: Promise<void>
  private timer?: ReturnType<typeof setTimeout>

  constructor(readonly storage: KeyValueStore) {
    this.restored = this.restore()
  }

  async schedule(id: string, fireAt: number, text: NotificationText) {
    await this.record({ method: 'schedule', id, fireAt })
    const next = without(id, this.state.getState().scheduled)
    if (fireAt > Date.now()) next.push({ id, fireAt, ...text })
    this.state.setState({ scheduled: next.sort((a, b) => a.fireAt - b.fireAt) })
  }
  async cancel(id: string) {
    await this.record({ method: 'cancel', id })
    this.state.setState(({ scheduled }) => ({
      scheduled: without(id, scheduled),
    }))
  }
  async cancelAll() {
    await this.record({ method: 'cancelAll' })
    this.state.setState({ scheduled: [], shown: [] })
  }
  async pending() {
    return (await this.current()).scheduled.map(({ id }) => id)
  }
  async permission() {
    return (await this.current()).permission
  }
  async requestPermission() {
    await this.record({ method: 'requestPermission' })
    const { permission, answer } = this.state.getState()
    if (permission === 'undetermined')
      this.state.setState({ permission: answer })
    return this.permission()
  }
  async isPunctual() {
    return (await this.current()).punctual
  }
  onOpen(listener: (id: string) => void) {
    this.listeners.add(listener)
    void this.restored.then(() => this.passOnTap())
    return () => void this.listeners.delete(listener)
  }

  /** Fires one now. Without permission it is dropped unseen, as on a phone. */
  fire(id: string) {
    const { scheduled, shown, permission } = this.state.getState()
    const fired = scheduled.find((one) => one.id === id)
    if (!fired) return
    this.state.setState({ scheduled: without(id, scheduled) })
    if (permission === 'granted')
      this.state.setState({ shown: [...without(id, shown), fired], popup: id })
  }
  tap(id: string) {
    this.clear(id)
    this.state.setState({ unheardTap: id })
    this.passOnTap()
  }
  /** As if the app had been killed first: only its next launch hears the tap. */
  tapWhileClosed(id: string) {
    this.listeners.clear()
    this.tap(id)
  }
  clear(id: string) {
    this.state.setState(({ shown }) => ({ shown: without(id, shown) }))
  }

  private async restore() {
    const stored = await this.storage.get(STORAGE_KEY)
    if (stored) this.state.setState(JSON.parse(stored) as NotifierState)
    this.state.subscribe((state) => {
      void this.storage.set(STORAGE_KEY, JSON.stringify(state))
      this.setTimer()
    })
    this.fireDue()
  }
  private async current() {
    await this.restored
    this.fireDue()
    return this.state.getState()
  }
  private async record(call: Call) {
    await this.current()
    this.state.setState(({ calls }) => ({
      calls: [...calls, call].slice(-CALLS_KEPT),
    }))
  }
  private fireDue() {
    for (const { id, fireAt } of this.state.getState().scheduled)
      if (fireAt <= Date.now()) this.fire(id)
    this.setTimer()
  }
  private setTimer() {
    clearTimeout(this.timer)
    const [next] = this.state.getState().scheduled
    if (!next) return
    // A long timer would overflow, or run late after the computer has slept.
    const wait = Math.min(next.fireAt - Date.now(), MINUTE)
    this.timer = setTimeout(() => this.fireDue(), Math.max(wait, 0))
  }
  private passOnTap() {
    const { unheardTap } = this.state.getState()
    if (unheardTap === null || this.listeners.size === 0) return
    this.state.setState({ unheardTap: null })
    this.listeners.forEach((listener) => listener(unheardTap))
  }
}
