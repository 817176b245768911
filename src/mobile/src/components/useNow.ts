import { MINUTE } from '@voice-do-diary/core/time'
import { useEffect, useState } from 'react'
import { useServices } from '@/ports'

/** The time, refreshed at each step and whenever the app comes back. */
export function useNow(stepMs = MINUTE / 2): number {
  const { foreground } = useServices()
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const refresh = () => setNow(Date.now())
    const timer = setInterval(refresh, stepMs)
    const unsubscribe = foreground.subscribe(refresh)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [foreground, stepMs])
  return now
}
