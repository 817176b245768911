import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useId, useState } from 'react'
import { create } from 'zustand'
import { type Services, useServices } from '@/ports'

/** The one player that is sounding. */
const useSounding = create<{ id: string | null }>(() => ({ id: null }))

export function stopPlayback({ player, log }: Services): void {
  if (useSounding.getState().id === null) return
  useSounding.setState({ id: null })
  player.stop().catch((error: unknown) => log.failure('stop playback', error))
}

export function usePlayback(locate: () => Promise<string>) {
  const services = useServices()
  const id = useId()
  const playing = useSounding((sounding) => sounding.id === id)
  const [positionMs, setPositionMs] = useState(0)
  const [failed, setFailed] = useState(false)
  const isSounding = useCallback(() => useSounding.getState().id === id, [id])
  const pause = useCallback(() => {
    if (isSounding()) stopPlayback(services)
  }, [isSounding, services])
  useFocusEffect(useCallback(() => pause, [pause]))

  function fail(error: unknown) {
    if (!isSounding()) return
    services.log.failure('play', error)
    setFailed(true)
    pause()
  }

  async function play() {
    stopPlayback(services)
    useSounding.setState({ id })
    setFailed(false)
    const path = await locate()
    if (!isSounding()) return
    await services.player.play(path, positionMs, {
      onProgress: setPositionMs,
      onEnd() {
        pause()
        setPositionMs(0)
      },
    })
  }

  return {
    playing,
    positionMs,
    failed,
    toggle: () => (playing ? pause() : void play().catch(fail)),
    seek(toMs: number) {
      setPositionMs(toMs)
      if (playing) services.player.seek(toMs).catch(fail)
    },
  }
}
