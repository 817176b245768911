import { SECOND } from '@voice-do-diary/core/time'
import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'

export interface Action {
  label: string
  onPress: () => void
}

interface Toast {
  message: string
  action?: Action
}

const PLAIN_MS = 4 * SECOND
const WITH_ACTION_MS = 8 * SECOND

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }))

let timer: ReturnType<typeof setTimeout> | undefined

export function hideToast() {
  clearTimeout(timer)
  useToast.setState({ toast: null })
}

/** Replaces the toast on show, and follows the user from screen to screen. */
export function showToast(message: string, action?: Action) {
  clearTimeout(timer)
  timer = setTimeout(hideToast, action ? WITH_ACTION_MS : PLAIN_MS)
  useToast.setState({ toast: { message, action } })
  AccessibilityInfo.announceForAccessibility(message)
}
