import type { PermissionState } from './device'

export interface NotificationText {
  title: string
  body: string
}

export interface Notifier {
  /** Replaces any with the same id. A past `fireAt` schedules nothing. */
  schedule(id: string, fireAt: number, text: NotificationText): Promise<void>
  cancel(id: string): Promise<void>
  /** Also clears those already shown. */
  cancelAll(): Promise<void>
  /** The ids that have yet to fire. */
  pending(): Promise<string[]>
  permission(): Promise<PermissionState>
  requestPermission(): Promise<PermissionState>
  /** False where Android withholds exact alarms, so alerts may be late. */
  isPunctual(): Promise<boolean>
  /** Hears taps on notifications, including one that launched the app. */
  onOpen(listener: (id: string) => void): () => void
}
