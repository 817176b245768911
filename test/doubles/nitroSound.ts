const START_MS = 100
const starting = () => new Promise((done) => setTimeout(done, START_MS))

/** react-native-nitro-sound. Starts take time, and a stop meanwhile does not cancel them. */
export function nitroSoundDouble() {
  const state = { recording: null, playing: null, position: 0, failing: false }
  const listeners = {}
  let tickMs = 60
  let recordTimer, playTimer

  const Sound = {
    setSubscriptionDuration: (seconds) => (tickMs = seconds * 1000),
    async startRecorder(path, settings, metering) {
      await starting()
      state.recording = { path, settings }
      if (state.failing) throw new Error('start failed')
      recordTimer = setInterval(
        () => listeners.RecordBack?.({ currentMetering: metering ? -30 : 0 }),
        tickMs
      )
    },
    async stopRecorder() {
      state.recording = null
      if (state.failing) throw new Error('stop failed')
      clearInterval(recordTimer)
    },
    async startPlayer(path) {
      await starting()
      if (state.failing) throw new Error('Audio file does not exist')
      Object.assign(state, { playing: path, position: 0 })
      listeners.PlayBack?.({ currentPosition: 0 })
      playTimer = setInterval(() => {
        state.position += tickMs
        listeners.PlayBack?.({ currentPosition: state.position })
        if (state.position < 1000) return
        clearInterval(playTimer)
        listeners.PlaybackEnd?.({})
      }, tickMs)
    },
    async seekToPlayer(position) {
      if (!state.playing) throw new Error('No player instance')
      state.position = position
    },
    async stopPlayer() {
      state.playing = null
      clearInterval(playTimer)
    },
  }
  for (const name of ['RecordBack', 'PlayBack', 'PlaybackEnd']) {
    Sound[`add${name}Listener`] = (listener) => (listeners[name] = listener)
    Sound[`remove${name}Listener`] = () => delete listeners[name]
  }

  return {
    Sound,
    OutputFormatAndroidType: { AAC_ADTS: 6 },
    AudioEncoderAndroidType: { AAC: 3 },
    state,
    takeCall: () => clearInterval(recordTimer),
  }
}
