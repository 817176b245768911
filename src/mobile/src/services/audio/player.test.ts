import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { nitroSoundDouble } from '../../../../../test/doubles/nitroSound'
import { createPlayer } from './player'

let state, player, heard
const listener = (name) => ({
  onProgress: (ms) => heard.push(`${name} ${ms}`),
  onEnd: () => heard.push(`${name} end`),
})

beforeEach(() => {
  vi.useFakeTimers()
  const library = nitroSoundDouble()
  state = library.state
  player = createPlayer(library.Sound, { locate: (path) => `/app/${path}` })
  heard = []
})
afterEach(() => void vi.useRealTimers())

it('plays from a position, seeks and ends', async () => {
  void player.play('a.aac', 300, listener('a'))
  await vi.advanceTimersByTimeAsync(200)
  expect(state.playing).toBe('/app/a.aac')
  await player.seek(900)
  await vi.runAllTimersAsync()
  expect(heard).toEqual(['a 400', 'a 1000', 'a end'])
})

it('stops a file that is still loading', async () => {
  void player.play('a.aac', 0, listener('a'))
  await vi.advanceTimersByTimeAsync(50)
  void player.stop()
  await vi.runAllTimersAsync()
  expect([state.playing, heard]).toEqual([null, []])
})

it('replaces what is playing', async () => {
  void player.play('a.aac', 0, listener('a'))
  await vi.advanceTimersByTimeAsync(200)
  void player.play('b.aac', 900, listener('b'))
  await vi.runAllTimersAsync()
  expect(heard).toEqual(['a 100', 'b 1000', 'b end'])
})

it('rejects a file that cannot be played', async () => {
  state.failing = true
  await Promise.all([
    expect(player.play('a.aac', 0, listener('a'))).rejects.toThrow('exist'),
    vi.runAllTimersAsync(),
  ])
})
