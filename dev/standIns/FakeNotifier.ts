import { createStore } from 'zustand'
import type {
  KeyValueStore,
  NotificationText,
  Notifier,
  PermissionState,
} from '@/ports'

interface Scheduled extends NotificationText {
  id: string
  fireAt: number
}

export class FakeNotifier implements Notifier {
  readonly state = createStore(() => ({
    permission: 'undetermined' as PermissionState,
    scheduled: [] as Scheduled[],
  }))
  private readonly listeners = new Set<(id: string) => void>()

  constructor(readonly storage: KeyValueStore) {}

  async schedule(id: string, fireAt: number, text: NotificationText) {
    await this.cancel(id)
    if (fireAt <= Date.now()) return
    this.state.setState(({ scheduled }) => ({
      scheduled: [...scheduled, { id, fireAt, ...text }],
    }))
  }
  async cancel(id: string) {
    this.state.setState(({ scheduled }) => ({
      scheduled: scheduled.filter((one) => one.id !== id),
    }))
  }
  async cancelAll() {
    this.state.setState({ scheduled: [] })
  }
  async pending() {
    return this.state.getState().scheduled.map(({ id }) => id)
  }
  async permission() {
    return this.state.getState().permission
  }
  async requestPermission() {
    if ((await this.permission()) === 'undetermined')
      this.state.setState({ permission: 'granted' })
    return this.permission()
  }
  async isPunctual() {
    return true
  }
  onOpen(listener: (id: string) => void) {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }
}
