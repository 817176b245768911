import type { AppState } from 'react-native'
import { createStore } from 'zustand'

export function createForeground(appState: typeof AppState) {
  let prompts = 0
  const isInFront = () => prompts > 0 || appState.currentState !== 'background'
  const foreground = createStore(isInFront)
  const refresh = () => foreground.setState(isInFront())
  appState.addEventListener('change', refresh)

  /** Android reports the background while its permission prompt covers the app. */
  async function whilePrompting<T>(prompt: () => Promise<T>): Promise<T> {
    prompts += 1
    try {
      return await prompt()
    } finally {
      prompts -= 1
      refresh()
    }
  }

  return { foreground, whilePrompting }
}
