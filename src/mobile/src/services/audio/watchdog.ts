const CHECK_MS = 500
const MISSES_ALLOWED = 3

/**
 * Calls `onStall` once, after a second and a half without a beat. It counts
 * checks and not time, so that a busy JavaScript thread is not taken for a stall.
 */
export function startWatchdog(onStall: () => void) {
  let misses = 0
  const stop = () => clearInterval(timer)
  const timer = setInterval(() => {
    misses += 1
    if (misses <= MISSES_ALLOWED) return
    stop()
    onStall()
  }, CHECK_MS)
  return { beat: () => void (misses = 0), stop }
}

export type Watchdog = ReturnType<typeof startWatchdog>
