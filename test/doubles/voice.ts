/** @react-native-voice/voice on iOS, as patched. */
export function voiceDouble() {
  // As in the library, handlers are subscribed by the first start and dropped by destroy.
  let subscribed = null
  let engine = null
  const stopEngine = () => (engine = void clearInterval(engine))

  const voice = {
    allowed: true,
    finalText: null,
    isAvailable: async () => voice.allowed,
    async start() {
      subscribed ??= { ...voice }
      if (!voice.allowed)
        throw new Error('Speech recognition is not authorized')
      stopEngine()
      engine = setInterval(() => subscribed.onSpeechVolumeChanged({}), 100)
    },
    async stop() {
      stopEngine()
      if (voice.finalText === null) return
      setTimeout(() => {
        voice.hear(voice.finalText, true)
        subscribed?.onSpeechEnd()
      }, 300)
    },
    async destroy() {
      stopEngine()
      subscribed = null
    },

    isListening: () => Boolean(engine),
    changeHeadset: stopEngine,
    hear: (text, settled = false) =>
      subscribed?.onSpeechResults({ value: [text], settled }),
    fail(message) {
      stopEngine()
      subscribed.onSpeechError({ error: { code: 'recognition_fail', message } })
    },
  }
  return voice
}
