import { SECOND } from '@voice-do-diary/core/time'
import type { Files, Player } from '@/ports'

export function createPlayer(files: Files): Player {
  // In the page, so that tests can see what is really playing.
  const audio = document.body.appendChild(new Audio())
  let turn = 0
  let ticker: ReturnType<typeof setInterval> | undefined

  function silence() {
    turn += 1
    clearInterval(ticker)
    audio.pause()
  }

  return {
    stop: async () => silence(),
    async seek(positionMs) {
      audio.currentTime = positionMs / SECOND
    },
    async play(path, fromMs, listener) {
      silence()
      const mine = turn
      const bytes = await files.read(path)
      if (mine !== turn) return
      URL.revokeObjectURL(audio.src)
      audio.src = URL.createObjectURL(new Blob([bytes]))
      audio.currentTime = fromMs / SECOND
      audio.onended = () => {
        clearInterval(ticker)
        listener.onEnd()
      }
      await audio.play()
      ticker = setInterval(
        () => listener.onProgress(audio.currentTime * SECOND),
        100
      )
    },
  }
}
